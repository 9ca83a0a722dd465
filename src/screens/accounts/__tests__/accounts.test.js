import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import App from '../../../App';
import AppText from '../../../components/AppText';
import CrashGuard from '../../../components/CrashGuard';
import { signOut, useSession } from '../../../stores/session';
import { useSettings } from '../../../stores/settings';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';
import { confirm } from '../../../stores/confirm';
import i18n from '../../../utils/i18n/index';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 2,
  authenticateAsync: jest.fn(),
}));

const server = withServer();

async function signInByForm({ loginId, password }) {
  fireEvent.changeText(await screen.findByLabelText('ID'), loginId);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

test('signing in keeps the tokens in the secure store, and the next launch needs no server', async () => {
  const { operator } = await server.government();
  render(<App />);
  await signInByForm({ ...operator, password: 'not the password' });
  await screen.findByText('Wrong ID or password');
  await signInByForm(operator);
  await screen.findByRole('link', { name: 'Home' });
  expect(JSON.parse(await SecureStore.getItemAsync('session')).record.refreshToken).toBeTruthy();

  screen.unmount();
  await server.fault('offline');
  render(<App />);
  expect(await screen.findByRole('link', { name: 'Home' })).toBeOnTheScreen();
});

test('Settings switches the language', async () => {
  const { officer } = await server.government();
  await renderApp(officer, 'Settings');
  fireEvent.press(await screen.findByRole('radio', { name: '한국어' }));
  expect(await screen.findByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test('a change of password leaves this device signed in', async () => {
  const { officer } = await server.government();
  await renderApp(officer, 'ChangePassword');
  fireEvent.changeText(await screen.findByLabelText('Current password'), officer.password);
  fireEvent.changeText(screen.getByLabelText('New password'), 'ladle orbit pumpkin 41');
  fireEvent.changeText(screen.getByLabelText('Repeat new password'), 'ladle orbit pumpkin 41');
  await press('Change password');
  await screen.findByText('Password changed');
  expect(useSession.getState().status).toBe('signedIn');
});

describe('device unlock', () => {
  const deviceSays = (success) => authenticateAsync.mockResolvedValue({ success });

  async function turnOnAndRelaunch() {
    const { operator } = await server.government();
    await renderApp(operator, 'Settings');
    deviceSays(true);
    fireEvent.press(await screen.findByRole('switch'));
    await screen.findByRole('switch', { checked: true });
    screen.unmount();
    deviceSays(false);
    render(<App />);
    await screen.findByRole('heading', { name: 'Locked' });
    expect(screen.queryByRole('link', { name: 'Home' })).toBeNull();
    return operator;
  }

  test('opens the app on a later launch, with no connection', async () => {
    await turnOnAndRelaunch();
    await server.fault('offline');
    deviceSays(true);
    await press('Unlock');
    expect(await screen.findByRole('link', { name: 'Home' })).toBeOnTheScreen();
  });

  test('is not skipped by reinstalling, which empties the storage but not the keychain', async () => {
    await turnOnAndRelaunch();
    screen.unmount();
    await AsyncStorage.clear();
    useSettings.setState({ unlockUserId: null });
    render(<App />);
    await screen.findByText('Self-assessment, evaluation and consulting for restaurants');
    expect(await SecureStore.getItemAsync('session')).toBeNull();
  });

  test('gives way to the password when it fails', async () => {
    const operator = await turnOnAndRelaunch();
    await signInByForm({ ...operator, password: 'not the password' });
    await screen.findByText('Wrong ID or password');
    await signInByForm(operator);
    expect(await screen.findByRole('link', { name: 'Home' })).toBeOnTheScreen();
  });
});

test('a crash shows a screen from which the user can go on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <AppText>Working again</AppText>;
  }
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken = false;
  await press('Go to Home');
  expect(screen.getByText('Working again')).toBeOnTheScreen();
  logged.mockRestore();
  warned.mockRestore();
});

test('users’ text stays text in a translation', () => {
  const age = '{{count}} $t(appName) {{age}} <b>&amp;</b> $& $$';
  expect(i18n.t('query.copy', { age, count: 3 })).toBe(`This copy was saved ${age}.`);
  i18n.addResource('en', 'test', 'pair', '{{a}} / {{b}}');
  expect(i18n.t('test:pair', { a: '{{b}}', b: '$t(all)' })).toBe('{{b}} / $t(all)');
});

test('a question left open at sign-out is answered no, and not put to the next user', async () => {
  const { operator, officer } = await server.government();
  render(<App />);
  await signInByForm(operator);
  await screen.findByRole('link', { name: 'Home' });
  const agreed = confirm({ title: 'Discard this draft?' });
  await screen.findByText('Discard this draft?');

  await signOut();
  await signInByForm(officer);
  await screen.findByRole('link', { name: 'Premises' });
  expect(screen.queryByText('Discard this draft?')).toBeNull();
  expect(await agreed).toBe(false);
});
