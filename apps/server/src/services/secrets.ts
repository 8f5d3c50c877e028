import { createHash, randomBytes } from 'node:crypto';

export function randomSecret(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}

/** One hash of several parts, which cannot be confused by moving text between them. */
export function digest(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(`${part.length}:`).update(part);
  return hash.digest('base64url');
}
