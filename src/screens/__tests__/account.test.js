import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import App from '../../App';
import { renderApp, withServer } from '../../test/renderApp';

const server = withServer();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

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
