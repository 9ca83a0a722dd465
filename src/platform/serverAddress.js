// Fixed when the phone app is built: see docs/phone-builds.md.
export default (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
