/** A fault that whoever runs the command can mend. It is printed as its message, with no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
