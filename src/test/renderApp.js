import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { cleanup, render, waitFor } from '@testing-library/react-native/pure';
import { runInThisContext } from 'node:vm';
import { Dimensions } from 'react-native';
import NodeWebSocket from 'ws';
import { startStandInProcess } from '../../server/test/support/standInProcess.cjs';
import Workspace from '../navigation/Workspace';
import { homeOf, routesFor } from '../navigation/routes';
import { signIn, signOut } from '../stores/session';
import { changeSettings } from '../stores/settings';
import serverAddress from '../platform/serverAddress';

// Expo replaces this file's `fetch` with one that needs a phone.
const nodeFetch = runInThisContext('fetch');

// Jest compiles a screen when it is first opened, for long enough to time out a call in flight.
for (const user of [{ role: 'operator' }, { role: 'officer', isAdmin: true }]) {
  Object.values(routesFor(user)).forEach(({ getComponent }) => getComponent());
}

// Replies from a real server arrive when they will, and not inside an `act`.
const OUTSIDE_ACT = /not wrapped in act|not configured to support act/;

function routeTo(url) {
  const host = (address) => address.replace('http:', '');
  const routed = (address) => address.replace(host(serverAddress), host(url));
  globalThis.fetch = (address, options) => nodeFetch(routed(address), options);
  globalThis.WebSocket = class extends NodeWebSocket {
    constructor(address) {
      super(routed(address));
      this.on('error', () => this.terminate());
    }
  };
}

function setWindowWidth(width) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/**
 * Call at the top of a test file. The result is filled in with the stand-in server before the
 * first test. Each test starts on a wiped phone, and fails on a console error.
 */
export function withServer() {
  const server = {};
  const errors = [];
  beforeAll(async () => {
    Object.assign(server, await startStandInProcess());
    routeTo(server.url);
  });
  beforeEach(() => {
    setWindowWidth(390);
    jest.spyOn(console, 'error').mockImplementation((...parts) => {
      if (!OUTSIDE_ACT.test(parts[0])) errors.push(parts.join(' '));
    });
  });
  afterEach(async () => {
    cleanup();
    await server.clearFaults();
    await signOut();
    await changeSettings({ language: null, unlockUserId: null });
    await AsyncStorage.clear();
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(() => server.close());
  return server;
}

/** Signs in and opens a screen of the whole app, by default Home. Gives the navigation. */
export async function renderApp({ loginId, password }, name, params) {
  const user = await signIn(loginId, password);
  const home = { name: homeOf(user) };
  const routes = name && name !== home.name ? [home, { name, params }] : [home];
  const navigation = createNavigationContainerRef();
  render(<Workspace ref={navigation} initialState={{ routes }} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return navigation;
}
