import { seedDemo } from '../../scripts/demo/seedDemo.js';
import { datesShown } from '../support/dates.js';
import { expect, SMALL_PHONE, test } from '../support/test.js';
import { TOURS, visit } from '../support/tour.js';

const DATED = ['dashboard', 'premises-list', 'premises', 'report', 'failed-report', 'corrections'];

for (const language of ['en', 'ko']) {
  test(`dates stay whole and plain on a small phone, in ${language}`, async ({
    server,
    openDevice,
  }) => {
    const { password, governments } = await seedDemo(server.app, { languages: [language] });
    const { loginId, screens } = TOURS.officer(governments[language]);
    const device = { locale: language, viewport: SMALL_PHONE };
    const page = await openDevice({ loginId, password }, device);
    for (const name of DATED) {
      const screen = screens.find((one) => one.name === name);
      await visit(page, screen, language);
      const { dates, broken } = await datesShown(page);
      expect(dates, name).not.toEqual([]);
      expect(broken, name).toEqual([]);
      expect(dates.join(), name).not.toContain('\u00a0');
    }
  });
}
