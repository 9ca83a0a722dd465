import { act, screen } from '@testing-library/react-native';
import { submission } from '../../../../server/test/support/reports.js';
import newId from '../../../platform/newId';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

const server = withServer();

test('what is drawn in the phone’s pad reaches the report', async () => {
  const government = await server.government();
  const { officer } = government;
  const id = newId();
  await officer.put(`/api/assessments/${id}`, submission(government, { type: 'followUp' }));
  await renderApp(officer, 'Assessment', { id, step: 'review' });

  await press('Operator’s signature: Sign here');
  const pad = await screen.findByLabelText(/^Pad for signing/);
  const points = [0, 100].map((x) => ({ x, y: 40, time: x }));
  act(() => pad.props.onMessage({ nativeEvent: { data: JSON.stringify([{ points }]) } }));
  await press('Sign');
  await screen.findByRole('button', { name: 'Operator’s signature: Signed' });
  press('Submit');
  await press('Yes, submit');

  await screen.findByRole('heading', { name: 'Hygiene assessment report' });
  const { body } = await officer.get(`/api/reports/${id}`);
  expect(body.operatorSignature.drawing).toBe('M200 120 400 120 400 120');
});
