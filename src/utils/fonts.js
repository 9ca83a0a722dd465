// The expo-font plugin builds Pretendard into the app: see app.config.js.
export const fontStyle = { fontFamily: 'Pretendard' };
