import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';
import { longChecklist } from '../../../../rules/test/support/longChecklist.js';
import { queryClient } from '../../../hooks/queryClient';
import { renderApp, withServer } from '../../../test/renderApp';
import newId from '../../../platform/newId';

// All text is drawn by AppText, so its calls show which parts of the screen were drawn again.
const mockDrawn = [];
jest.mock('../../../components/AppText', () => {
  const AppText = jest.requireActual('../../../components/AppText').default;
  return (props) => {
    mockDrawn.push(props.children);
    return AppText(props);
  };
});

const server = withServer();

const card = async (code) => within(await screen.findByTestId(`target-${code}`));

async function press(text, inside = screen) {
  fireEvent.press(await inside.findByText(text));
}

function assessment({ premises, template }, type, answers) {
  const now = new Date().toISOString();
  const about = { premisesId: premises.id, templateVersion: template.version, type };
  return { ...about, answers, startedAt: now, updatedAt: now };
}

async function openDraft(government, actor, type, answers) {
  const id = newId();
  await actor.put(`/api/assessments/${id}`, assessment(government, type, answers));
  return { id, navigation: await renderApp(actor, 'Assessment', { id }) };
}

test('an operator starts offline from Home, and Home then offers to continue', async () => {
  const { operator } = await server.government();
  const navigation = await renderApp(operator);
  await screen.findByText('No assessments yet – start your first');
  await waitFor(() => expect(queryClient.getQueryData(['templates', 'current'])).toBeDefined());
  await server.fault('offline');
  await press('New assessment');

  const first = await card('B01');
  await press('Non-compliant', first);
  expect(await first.findByText(/rules out designation/)).toBeOnTheScreen();
  act(() => navigation.goBack());
  expect(await screen.findByText('Continue, 1 of 47')).toBeOnTheScreen();
});

test('a wrong score blocks Submit, and a mended one is submitted', async () => {
  const government = await server.government();
  const { operator, template } = government;
  const answers = completeAnswers(template.items).filter(({ itemCode }) => itemCode !== 'G14');
  const { id, navigation } = await openDraft(government, operator, 'self', answers);
  const type = async (text) =>
    fireEvent.changeText((await card('G14')).getByLabelText('Score out of 10'), text);

  await press('Other score or a note', await card('G14'));
  await type('1');
  await type('12');
  await screen.findByText('The maximum is 10.');
  await press('Review');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await press(/^G14 /);
  await type('7,5');
  await press('Next: Review');
  await press('Submit');
  await press('Yes, submit');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Report'));
  await waitFor(async () =>
    expect((await operator.get(`/api/reports/${id}`)).body.total).toBe(97.5),
  );
});

test('an officer sees both earlier answers, with nothing filled in, and a repeat is marked', async () => {
  const government = await server.government();
  const { officer, operator, template } = government;
  const submit = (actor, type, wanted) =>
    actor.post(
      `/api/assessments/${newId()}/submit`,
      assessment(government, type, completeAnswers(template.items, wanted)),
    );
  await submit(officer, 'followUp', {
    basic: { B01: 'correction' },
    extras: { B01: { note: 'One check has run out', correctedOnSite: true } },
  });
  await submit(operator, 'self', { extras: { B01: { note: 'Renewed in May' } } });
  await openDraft(government, officer, 'followUp', []);

  const first = await card('B01');
  await first.findByText(/One check has run out/);
  await first.findByText(/Renewed in May/);
  expect(first.queryByRole('radio', { checked: true })).toBeNull();
  expect(first.queryByText('Repeat finding')).toBeNull();

  await press('Still open', first);
  expect(await first.findByText('Repeat finding')).toBeOnTheScreen();
  expect(first.getByLabelText(/^Note/)).toHaveDisplayValue('One check has run out');
  await press('Next: Basic');
  const second = await card('B02');
  await press('Fail', second);
  expect(second.getByLabelText(/^Note/)).toHaveDisplayValue('');
  expect(second.queryByText('Repeat finding')).toBeNull();
});

test.each([47, 300])('of %i items, an answer redraws its own and the totals', async (size) => {
  const starter = (await server.government()).template.items;
  const items = size === 300 ? longChecklist(starter) : starter;
  const government = await server.government({ items });
  await openDraft(government, government.operator, 'self', []);
  const tile = (await card(items[9].code)).getByRole('radio', { name: /Compliant/ });
  await screen.findByText('Saved on this device and the server');

  const headings = items.map(({ code, title }) => `${code} ${title}`);
  expect(mockDrawn).toContain(headings[9]);
  mockDrawn.length = 0;
  fireEvent.press(tile);
  expect(tile).toBeChecked();
  await screen.findByText(size === 300 ? '1/180' : '1/10');

  const drawn = mockDrawn.filter((text) => typeof text === 'string');
  expect(drawn.filter((text) => text === 'Compliant').length).toBeLessThanOrEqual(1);
  expect(headings.filter((heading) => drawn.includes(heading))).toEqual([]);
  // Neither the title nor Home, which stays mounted underneath.
  expect(drawn.filter((text) => /Self-assessment|Continue|New assessment/.test(text))).toEqual([]);
  expect(drawn.length).toBeLessThan(15);
  expect(screen.getAllByTestId(/^target-/).length).toBeLessThanOrEqual(20);
});
