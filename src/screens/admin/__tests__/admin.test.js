import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import {
  entryOf,
  itemOf,
  settled,
  staleLanguage,
  vouchFor,
  withText,
} from '../../../forms/checklists/entries';
import { press, type } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'TimeWheel',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const server = withServer();

async function pickTime(time) {
  const face = new Date(`2000-01-15T${time}:00`);
  await press(/^Time/);
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, face));
    return;
  }
  await screen.findByText('Done');
  fireEvent(screen.UNSAFE_getByType('TimeWheel'), 'valueChange', {}, face);
  await press('Done');
}

async function propose({ officer, premises }) {
  const visit = {
    premisesId: premises.id,
    programme: 'cleaning',
    startsAt: '2099-03-31T15:30:00Z',
  };
  return (await officer.post('/api/appointments', visit)).body;
}

test("an operator confirms a visit in the month of the government's zone", async () => {
  const government = await server.government();
  await propose(government);
  await renderApp(government.operator, 'Schedule', { month: '2099-03' });
  await screen.findByText('No appointments this month');
  await press('Next month');
  await press('Confirm');
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test("an officer picks a new time, which is read on the government's clock", async () => {
  const government = await server.government();
  const { id } = await propose(government);
  await renderApp(government.officer, 'Appointment', { id });
  await type('Note for the operator (optional)', 'Bring the log');
  await pickTime('08:15');
  await press('Save changes');
  await screen.findByText('April 2099');
  const { body } = await government.officer.get(`/api/appointments/${id}`);
  expect(body).toMatchObject({ startsAt: '2099-03-31T23:15:00.000Z', note: 'Bring the log' });
});

test('a new premises shows its temporary password, to copy', async () => {
  const { lead } = await server.government();
  await renderApp(lead, 'AdminPremises', { id: 'new' });
  await type('Premises name', 'Harbour Porridge');
  await type('Business registration number', '０００-45-67890');
  await type('Type of business', 'Porridge');
  await press('Create premises and account');
  const password = (await screen.findByTestId('issued-password')).props.children;
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(password));
});

test('the checklist editor says when the device cannot keep an edit', async () => {
  const { lead } = await server.government();
  await renderApp(lead, 'AdminChecklist');
  await press('Move down: B01');
  await screen.findByText('Unpublished, kept on this device');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await press('Move up: B01');
  await waitFor(() => expect(screen.getByText('Not saved on this device')).toBeOnTheScreen());
});

describe('a checklist text in two languages', () => {
  const item = { code: 'G01', area: 'general', maxScore: 4, title: 'Floor' };
  const both = entryOf({ ...item, translations: { ko: { title: '바닥' } } });
  const retitle = (entry, language, text) => withText(entry, 'title', language, text);
  const stale = (entry) => staleLanguage(entry, 'title');

  test('is stale in the language left behind, until that is changed, emptied or vouched for', () => {
    const changed = retitle(both, 'en', 'Walls');
    expect(stale(changed)).toBe('ko');
    expect(stale(settled(changed))).toBe('ko');
    expect(stale(retitle(both, 'ko', '벽'))).toBe('en');
    expect(stale(retitle(changed, 'ko', '벽'))).toBeNull();
    expect(stale(retitle(changed, 'ko', ''))).toBeNull();
    expect(stale(retitle(changed, 'en', 'Floor'))).toBeNull();
    expect(stale(vouchFor(changed, 'title'))).toBeNull();
  });

  test('is watched afresh after both have been changed', () => {
    const agreed = settled(retitle(retitle(both, 'en', 'Walls'), 'ko', '벽'));
    expect(stale(retitle(agreed, 'en', 'Ceiling'))).toBe('ko');
  });

  test('written in Korean alone is shown to all, and opens again as Korean alone', () => {
    const published = itemOf(retitle(both, 'en', ' '));
    expect(published.title).toBe('바닥');
    expect(entryOf(published).texts.title).toEqual({ en: '', ko: '바닥' });
  });
});
