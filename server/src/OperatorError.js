/** A configuration or usage error. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
