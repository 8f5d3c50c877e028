/** The outcome of one check. Only `failed` makes `doctor` exit with an error. */
export interface Finding {
  state: 'ok' | 'note' | 'failed';
  says: string;
  mend?: string;
}

export const ok = (says: string): Finding => ({ state: 'ok', says });
export const note = (says: string, mend: string): Finding => ({ state: 'note', says, mend });
export const failed = (says: string, mend: string): Finding => ({ state: 'failed', says, mend });
