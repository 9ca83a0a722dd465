import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordSession } from '../../../../server/test/support/consulting';
import { press, type } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

const server = withServer();

const stored = async (g) => (await g.operator.get('/api/consulting-sessions')).body.items;

test('an officer saves a session offline, amends it while it waits, and one record arrives', async () => {
  const g = await server.government();
  const earlier = await recordSession(g);
  await renderApp(g.officer, 'PremisesDetail', { id: g.premises.id });
  await press('Record consulting session');
  await screen.findByText('Suggested next step: Improvement');
  expect(screen.getByText(earlier.recommendations)).toBeOnTheScreen();

  await server.fault('offline');
  await press('Save');
  await screen.findByText('This is required.');
  await type('Findings', 'The filters are clean.');
  await press('Save');
  await screen.findByText('Will send when online');
  await press('Amend');
  await screen.findByText('Amend consulting record');
  await type('Findings', 'The filters and ducts are clean.');
  await press('Save');
  await screen.findByText('The filters and ducts are clean.');

  await server.clearFaults();
  await press('Send now');
  await screen.findByText('The operator has not read this yet.');
  expect(await stored(g)).toMatchObject([
    { programme: 'cleaning', step: 'improvement', findings: 'The filters and ducts are clean.' },
    { id: earlier.id },
  ]);
});

test('a record reaches the operator’s open history, and opening it marks it read', async () => {
  const g = await server.government();
  await renderApp(g.operator, 'History');
  await screen.findByText('Nothing here yet');
  const { findings } = await recordSession(g);
  fireEvent.press(await screen.findByText(findings));
  await screen.findByRole('button', { name: 'Print' });
  await waitFor(async () => expect((await stored(g))[0].readAt).not.toBeNull());
});
