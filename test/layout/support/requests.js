/** Leaves the requests that match `urlPattern` unanswered. The returned function fails them all. */
export async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({ status: 503, json: { error: { code: 'service_unavailable' } } });
  });
  return failRequests;
}
