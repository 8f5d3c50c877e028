/** A fault that whoever runs the command can mend. It is printed as its message, with no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** Network errors often keep their reason in a cause, or only in a code. */
export function reasonOf(error: unknown): string {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause instanceof Error ? reasonOf(cause) : (message || String(code)).replace(/\.$/, '');
}
