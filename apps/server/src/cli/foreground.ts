/** Settles at the first SIGINT or SIGTERM. Later ones are ignored: npm relays Ctrl-C twice more. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
