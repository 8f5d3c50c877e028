export function readStored(key: string): string | null {
  return localStorage.getItem(key);
}

export async function store(key: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
}
