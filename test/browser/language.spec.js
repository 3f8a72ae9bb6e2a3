import { flattenCatalogue, readCatalogue } from '@perron/locales/catalogueFiles';
import { LANGUAGES } from '@perron/locales/languages';
import { getPayButton, openCheckout } from './support/checkout.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { findLayoutProblems } from './support/layout.js';
import { createLocalizedApp } from './support/localizedApp.js';
import { planJourney } from './support/planner.js';

async function switchLanguage(page, currentTag, nativeName) {
  const app = createLocalizedApp(page, currentTag);
  const { tag } = LANGUAGES.find((language) => language.nativeName === nativeName);
  await app.selectTab('tabs.Account');
  await app.pressButton('language.title');
  await page.getByRole('radio', { name: nativeName }).click();
  await createLocalizedApp(page, tag).pressButton('common.back');
}

async function getTabDirection(page) {
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  return firstTab.x < lastTab.x ? 'ltr' : 'rtl';
}

/** Returns the characters of `text`, a part of the text of `locator`, from left to right on screen. */
function getVisualOrder(locator, text) {
  return locator.evaluate(({ firstChild: node }, searchText) => {
    const startIndex = node.data.indexOf(searchText);
    const range = document.createRange();
    return [...searchText]
      .map((character, offset) => {
        range.setStart(node, startIndex + offset);
        range.setEnd(node, startIndex + offset + 1);
        return { character, x: range.getBoundingClientRect().x };
      })
      .filter(({ character }) => !/\p{Bidi_Control}/u.test(character))
      .sort((first, second) => first.x - second.x)
      .map(({ character }) => character)
      .join('');
  }, text);
}

/** Returns the language in which the texts that `selectTexts(catalogue)` picks are longest. */
function findLongestLanguage(selectTexts) {
  const getLength = ({ tag }) => [...selectTexts(readCatalogue(tag))].join('').length;
  return LANGUAGES.toSorted((first, second) => getLength(second) - getLength(first))[0];
}

test('check 10: switching from English to Arabic translates and mirrors the app', async ({
  page,
  openApp,
}) => {
  await openApp({ language: 'en' });
  expect(await getTabDirection(page)).toBe('ltr');

  await switchLanguage(page, 'en', 'العربية');

  await expect(page.getByRole('heading', { name: 'الحساب' })).toBeVisible();
  expect(await getTabDirection(page)).toBe('rtl');
  await expectNoAccessibilityViolations(page);
});

test('after English, Arabic and English again, the direction has followed and the basket is kept', async ({
  page,
  server,
  openApp,
}) => {
  const { token } = await server.signIn({ companions: [{ name: 'Kim', age: 7 }] });
  await openApp({ token });
  await openCheckout(page);
  await page.getByRole('checkbox', { name: 'Kim' }).click();
  await page.getByRole('radio', { name: 'iDEAL' }).click();
  const expectedPayLabel = await getPayButton(page).textContent();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await switchLanguage(page, 'en', 'العربية');
  expect(await getTabDirection(page)).toBe('rtl');
  await switchLanguage(page, 'ar', 'English');
  expect(await getTabDirection(page)).toBe('ltr');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await page.getByTestId('journey-card').last().click();
  await page.getByRole('button', { name: 'Buy tickets' }).click();
  await expect(page.getByRole('checkbox', { name: 'Kim' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'iDEAL' })).toBeChecked();
  await expect(getPayButton(page)).toHaveText(expectedPayLabel);
});

test.describe('in Arabic, a Dutch name with punctuation at both ends', () => {
  const DUTCH_NAME = "'s-Hertogenbosch (3a)";
  const place = { id: 'place', label: DUTCH_NAME, lat: 51.6905, lon: 5.2936, stopId: null };

  test.use({ viewport: { width: 480, height: 844 } });

  test.beforeEach(async ({ page, openApp }) => {
    await page.route('**/api/places?q=*3a*', (route) =>
      route.fulfill({ json: { places: [place] } }),
    );
    await openApp({ language: 'ar' });
    await planJourney(page, { from: DUTCH_NAME, to: 'Utrecht Centraal' });
    await page.getByTestId('journey-card').first().waitFor();
    await createLocalizedApp(page, 'ar').pressButton('common.back');
  });

  test('is intact inside a sentence', async ({ page }) => {
    const sentence = page.getByTestId('recent-search').getByText(DUTCH_NAME);

    await expect(sentence).toContainText('من');
    expect(await getVisualOrder(sentence, DUTCH_NAME)).toBe(DUTCH_NAME);
  });

  test('starts at the right in the title of Results', async ({ page }) => {
    await page.getByTestId('recent-search').click();

    const title = page.getByRole('heading', { name: DUTCH_NAME });
    expect(await getVisualOrder(title, await title.textContent())).toMatch(
      /Utrecht.*←.*Hertogenbosch/,
    );
  });

  test('is intact on its own', async ({ page }) => {
    const label = page.getByTestId('from-field').getByText(DUTCH_NAME);

    expect(await getVisualOrder(label, DUTCH_NAME)).toBe(DUTCH_NAME);
  });
});

test.describe('at 320 pt with 200% text, preference labels, times and platforms are whole', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const longestLanguages = {
    catalogue: findLongestLanguage((catalogue) => flattenCatalogue(catalogue).values()),
    'preference labels': findLongestLanguage(({ preferences }) => Object.values(preferences)),
  };

  for (const [measure, { tag }] of Object.entries(longestLanguages)) {
    test(`in the language with the longest ${measure}`, async ({ page, openApp }) => {
      await openApp({ language: tag, fontScale: 2 });

      await planJourney(page, { from: 'Amsterdam Centraal', to: 'Utrecht, Neude' });

      const app = createLocalizedApp(page, tag);
      await expect(app.getText('journey.platform')).toHaveCSS('font-size', '24px');
      await expect(page.getByRole('radio')).toHaveCount(3);
      expect(await findLayoutProblems(page)).toEqual([]);
    });
  }
});

test('in Dutch, a train leaves from a spoor and a bus from a perron', async ({ page, openApp }) => {
  await openApp({ language: 'nl' });
  await planJourney(page, { from: 'Amsterdam Centraal', to: 'Utrecht, Neude' });

  await page.getByTestId('journey-card').first().click();

  await expect(page.getByRole('img', { name: 'Spoor 18' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Perron B2' })).toBeVisible();
});
