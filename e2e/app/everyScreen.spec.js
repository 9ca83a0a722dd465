import { readFileSync } from 'node:fs';
import { seedDemo } from '../../scripts/demo/seedDemo.js';
import { expectFitsLargeText, expectWholeWordsOnTablet } from '../support/largeText.js';
import { expect, expectAccessible, signIn, SMALL_PHONE, test } from '../support/test.js';
import { TOURS, visit } from '../support/tour.js';

// Node cannot import the app's modules, so the names are read from the text.
const ROUTES = readFileSync(
  new URL('../../src/navigation/routes.js', import.meta.url),
  'utf8',
).match(/\w+(?=: route\()/g);

const seed = (server) => seedDemo(server.app, { languages: ['en'] });

test.use({ viewport: SMALL_PHONE });

test('the tour holds every route', async ({ server }) => {
  const { governments } = await seed(server);
  const toured = Object.values(TOURS).flatMap((tour) => tour(governments.en).screens);
  const names = toured.map(({ route }) => route).filter(Boolean);
  expect(new Set(names)).toEqual(new Set(ROUTES));
});

for (const [role, tour] of Object.entries(TOURS)) {
  test(`every screen of the ${role} is accessible and fits, with large text too`, async ({
    page,
    server,
  }) => {
    test.slow();
    const { password, governments } = await seed(server);
    const { loginId, screens } = tour(governments.en);
    if (loginId) await signIn(page, { loginId, password });
    for (const screen of screens) {
      await test.step(screen.name, async () => {
        await visit(page, screen);
        await expectAccessible(page, [SMALL_PHONE]);
        await expectWholeWordsOnTablet(page);
        await expectFitsLargeText(page);
      });
    }
  });
}
