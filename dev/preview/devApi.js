// The dev routes are called with fetch, which the offline switch leaves working.
async function requestJson(path, options) {
  const response = await fetch(path, options);
  if (!response.ok) throw new Error(`${path} answered with HTTP ${response.status}`);
  return response.status === 204 ? null : response.json();
}

export function getJson(path) {
  return requestJson(path);
}

export function postJson(path, body) {
  return requestJson(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
