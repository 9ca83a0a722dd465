import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addServiceWorker } from '../../scripts/support/webFiles.js';
import { WEB_BUILD } from '../../server/http/webApp.js';
import { test as base, expect, readyForOffline, signIn } from '../support/test.js';
import { answerItem, itemCard, noteField, storeDraft } from '../support/wizard.js';

const test = base.extend({
  async serverOptions({}, use) {
    const webRoot = mkdtempSync(join(tmpdir(), 'food-hygiene-release-'));
    cpSync(WEB_BUILD, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await use({ webRoot });
    rmSync(webRoot, { recursive: true });
  },
});

async function publishRelease(webRoot) {
  const page = join(webRoot, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body>', '<body data-release="next">'));
  await addServiceWorker(webRoot);
}

test('a new release interrupts nothing, and starts offline with the draft intact', async ({
  page,
  context,
  government,
  serverOptions,
}) => {
  const [item] = government.template.items;
  await signIn(page, government.operator, await storeDraft(government, []));
  await readyForOffline(page);
  await answerItem(page, item, { verdict: 'correction', note: 'Before the release' });

  await publishRelease(serverOptions.webRoot);
  await page.evaluate(async () => {
    const changed = new Promise((done) =>
      navigator.serviceWorker.addEventListener('controllerchange', done),
    );
    await (await navigator.serviceWorker.ready).update();
    await changed;
  });
  const update = page.getByRole('button', { name: 'Update now' });
  await expect(update).toBeHidden();
  await context.setOffline(true);
  await noteField(itemCard(page, item.code)).fill('After the release');

  await page.getByRole('button', { name: 'Home', exact: true }).click();
  await update.click();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(noteField(itemCard(page, item.code))).toHaveValue('After the release');
});
