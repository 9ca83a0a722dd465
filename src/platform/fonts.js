// The expo-font plugin builds Pretendard into the app: see app.json.
export const fontStyle = { fontFamily: 'Pretendard' };

export function addFonts() {}
