import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo tests the connection against a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The device can be wrong either way: use this only to hurry a retry that a timer would make. */
export function onReconnect(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
}
