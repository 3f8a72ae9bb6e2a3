const REDACTED = '[redacted]';
const SENSITIVE_PATTERNS = [
  // Serialized data, from its first brace, bracket or double quote to the end of the message.
  /[{["][\s\S]*/g,
  // URL query strings and fragments.
  /[?#]\S+/g,
  // Email addresses.
  /\S+@\S+/g,
  // Coordinates.
  /-?\d+\.\d{3,}/g,
  // Tokens, ids and ticket payloads: long runs without a space that contain a digit.
  /(?=\S*\d)\S{20,}/g,
];
const ALLOWED_CONTEXTS = ['app', 'device', 'os', 'react_native_context', 'runtime', 'trace'];

function scrubText(text) {
  return (
    text && SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text)
  );
}

function scrubContexts(contexts = {}) {
  const allowedEntries = Object.entries(contexts).filter(([name]) =>
    ALLOWED_CONTEXTS.includes(name),
  );
  // People name their phones after themselves.
  return { ...Object.fromEntries(allowedEntries), device: { ...contexts.device, name: undefined } };
}

/** Returns a copy of a Sentry `event` without personal data, tokens or ticket payloads. */
export function scrubEvent(event) {
  const { user, request, extra, breadcrumbs, logentry, ...retainedFields } = event;
  return {
    ...retainedFields,
    message: scrubText(event.message),
    contexts: scrubContexts(event.contexts),
    exception: event.exception && {
      values: event.exception.values.map((entry) => ({ ...entry, value: scrubText(entry.value) })),
    },
  };
}
