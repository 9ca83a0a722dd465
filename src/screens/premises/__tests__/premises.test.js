import { screen, waitFor } from '@testing-library/react-native';
import { raiseCorrection } from '../../../../server/test/support/corrections';
import { press, type } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

const server = withServer();

test('with no signal, an officer finds a premises and sees what was wrong last time', async () => {
  const g = await server.government({ premises: { name: '김밥 천국', bizRegNo: '1234567890' } });
  await raiseCorrection(g, { at: '2020-01-01T00:00:00Z' });
  await renderApp(g.officer, 'PremisesList');
  await screen.findByText(/^Ready for work offline/);
  await server.fault('offline');

  await type('Search premises', 'nowhere');
  await screen.findByText('No premises found');
  await type('Search premises', '123-45');
  await screen.findByText(/^No connection. This copy was saved/);
  await press(/김밥 천국/);
  // Among last time's findings, and as an open correction.
  await waitFor(() => expect(screen.getAllByText('Two health checks have lapsed')).toHaveLength(2));
  expect(screen.getByRole('button', { name: 'Start follow-up evaluation' })).toBeOnTheScreen();
});

test('an operator marks a correction as fixed, which needs a note', async () => {
  const g = await server.government();
  await raiseCorrection(g);
  await renderApp(g.operator, 'Corrections', { id: g.premises.id });
  await press('Mark as fixed');
  await press('Send to the officer');
  await screen.findByText('This is required.');
  await type('What did you do?', 'Both were renewed');
  await press('Send to the officer');
  expect(await screen.findByText('Fixed, awaiting verification')).toBeOnTheScreen();
});

test('an officer designates a premises for the default term', async () => {
  const g = await server.government({ premises: { designation: 'none' } });
  await renderApp(g.officer, 'Designation', { id: g.premises.id });
  await type('Reason', 'Passed with 92');
  await press('Save the decision');
  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Designated' })).toBeOnTheScreen(),
  );
  expect(await screen.findByRole('radio', { name: 'Revoke' })).toBeOnTheScreen();
});
