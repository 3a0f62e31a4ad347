/** A fault in settings, arguments or infrastructure. Commands print its message without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
