import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';
import { outboxOf } from '../../../stores/outbox';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

const server = withServer();

const storedWork = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('work:'));

async function submit(g, wanted) {
  const outbox = outboxOf(g.operator.user.id);
  const content = {
    premisesId: g.premises.id,
    premisesName: g.premises.name,
    templateVersion: 1,
    type: 'self',
    answers: completeAnswers(g.template.items, wanted),
  };
  await act(() => outbox.send(outbox.begin('assessment', content)));
}

test('the outbox says what waits and why, and Send now delivers it', async () => {
  const g = await server.government();
  await renderApp(g.operator, 'Outbox');
  await screen.findByText('Nothing is waiting');

  await server.fault(503, { path: '/submit$' });
  await submit(g, { general: 82 });
  await screen.findByText('Will send when online');
  expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  expect(await storedWork()).toHaveLength(1);

  const sendNow = screen.getByRole('button', { name: 'Send now' });
  await server.clearFaults();
  fireEvent.press(sendNow);
  await screen.findByText('Nothing is waiting');
  const { body } = await g.officer.get('/api/reports');
  expect(body.items.map(({ total }) => total)).toEqual([82]);
  expect(await storedWork()).toEqual([]);
});

test('a refused submission shows why, and is discarded only after a question', async () => {
  const g = await server.government();
  await renderApp(g.operator, 'Outbox');
  await submit(g, { extras: { G14: { score: 7.3 } } });
  await screen.findByText('G14: Use steps of 0.5, such as 7 or 7.5.');

  // Not awaited: its handler waits for the answer to the question.
  fireEvent.press(screen.getByRole('button', { name: 'Discard my copy' }));
  await screen.findByText('Discard the kept copy?');
  expect(await storedWork()).toHaveLength(1);
  await press('Discard');
  await screen.findByText('Nothing is waiting');
  await waitFor(async () => expect(await storedWork()).toEqual([]));
});
