test('Arabic has its six plural forms on an engine without Intl.PluralRules', async () => {
  delete Intl.PluralRules;
  const { activateLanguage, i18n } = require('@perron/mobile/src/i18n/i18n');
  await activateLanguage('ar');

  const usedKeys = [0, 1, 2, 3, 11, 100].map(
    (count) => i18n.t('units.spokenMinutes', { count, returnDetails: true }).exactUsedKey,
  );

  const expectedForms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  expect(usedKeys).toEqual(expectedForms.map((form) => `units.spokenMinutes_${form}`));
});
