// Fixed when the phone app is built; app.config.js checks it.
export default (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
