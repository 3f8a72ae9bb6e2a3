/** Picks the first match for `placeName` on the open place search screen. */
export async function pickPlace(page, placeName) {
  await page.getByRole('main').getByRole('textbox').fill(placeName);
  await page.getByTestId('place-row').filter({ hasText: placeName }).first().click();
}

/** `field` is `from` or `to`. */
export async function fillPlaceField(page, field, placeName) {
  await page.getByTestId(`${field}-field`).click();
  await pickPlace(page, placeName);
}

/** Presses Search and returns the server's answer. */
export async function submitSearch(page) {
  const [response] = await Promise.all([
    page.waitForResponse('**/api/journeys/search'),
    page.getByTestId('search-button').click(),
  ]);
  return response.json();
}

/** Plans in any language, from the current location unless `from` is given. */
export async function planJourney(page, { from, to }) {
  if (from) await fillPlaceField(page, 'from', from);
  await fillPlaceField(page, 'to', to);
  return submitSearch(page);
}
