import { readCatalogue } from '@perron/locales/catalogueFiles';
import { findTextProblems } from './findTextProblems.js';

const KEY_GROUPS = Object.keys(readCatalogue('en'));
const RAW_KEY_PATTERN = new RegExp(`\\b(${KEY_GROUPS.join('|')})(\\.\\w+)+|{{\\w+}}`, 'g');

function waitForFiniteAnimations(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
}

/** Returns one line for each raw translation key and each text that does not fit on `page`. */
export async function findLayoutProblems(page) {
  await page.evaluate(() => document.fonts.ready);
  await waitForFiniteAnimations(page);
  const rawKeys = (await page.locator('body').innerText()).match(RAW_KEY_PATTERN) ?? [];
  return [...rawKeys.map((key) => `raw key: ${key}`), ...(await page.evaluate(findTextProblems))];
}
