import * as LocalAuthentication from 'expo-local-authentication';

/** Whether the device has a fingerprint, a face or a screen lock set up. */
export const canUnlock = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) > LocalAuthentication.SecurityLevel.NONE;

/** True when the device confirms its owner. If it cannot ask, the password is the way in. */
export const confirmOwner = (promptMessage) =>
  LocalAuthentication.authenticateAsync({ promptMessage }).then(
    ({ success }) => success,
    () => false,
  );
