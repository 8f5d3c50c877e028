export function watchNetwork(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, watching);
  report();
  return () => watching.abort();
}
