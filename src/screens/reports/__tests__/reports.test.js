import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    async loadAsync() {
      const { File: FontFile, Paths } = require('expo-file-system');
      const file = new FontFile(Paths.cache, 'font.woff2');
      file.write('glyphs');
      return [{ localUri: file.uri }];
    },
  },
}));

const NOTE = '<script>{{count}} $t(x)</script> 보건증 만료';

const server = withServer();

async function governmentWithFailedReport() {
  const government = await server.government();
  const now = new Date().toISOString();
  const { body: report } = await government.operator.post(
    `/api/assessments/${government.id}/submit`,
    {
      premisesId: government.premises.id,
      templateVersion: 1,
      type: 'self',
      answers: completeAnswers(government.template.items, {
        general: 76,
        bonus: 6,
        basic: { B01: 'noncompliant' },
        extras: { B01: { note: NOTE } },
      }),
      startedAt: now,
      updatedAt: now,
    },
  );
  return { ...government, report };
}

test('an officer goes from the dashboard through Reports to a report and its problems', async () => {
  const { officer, template } = await governmentWithFailedReport();
  await renderApp(officer);
  fireEvent.press(await screen.findByRole('link', { name: /^Average total.*82\.0/ }));
  await press('Total');

  expect(await screen.findByRole('heading', { name: 'Ineligible' })).toBeOnTheScreen();
  expect(await screen.findAllByText(NOTE)).not.toHaveLength(0);
  expect(screen.getAllByText(template.items[0].actionGuidance)).not.toHaveLength(0);
  expect(screen.queryByText('B02 Caps and masks')).toBeNull();
  fireEvent.press(screen.getByRole('switch'));
  expect(await screen.findByText('B02 Caps and masks')).toBeOnTheScreen();
});

test('a phone shares a text file and prints A4, with the note as typed', async () => {
  const { operator, report } = await governmentWithFailedReport();
  await renderApp(operator, 'Report', { id: report.id });

  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = await new File(shareAsync.mock.calls[0][0]).text();
  expect(shared).toContain('Total: 82 / 100');
  expect(shared).toContain(`Violation: ${NOTE}`);

  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const { html, width, height } = printAsync.mock.calls[0][0];
  expect([width, height]).toEqual([595, 842]);
  expect(html).toContain('&#60;script&#62;{{count}} $t(x)&#60;/script&#62; 보건증 만료');
  expect(html).toContain(`url(data:font/woff2;base64,${btoa('glyphs')})`);
});
