import { clear, createStore, del, entries, set } from 'idb-keyval';

const texts = createStore('saved-reads', 'texts');

export async function readDisk(): Promise<[name: string, text: string][]> {
  return entries<string, string>(texts);
}

export async function writeDisk(name: string, text: string | null): Promise<void> {
  await (text === null ? del(name, texts) : set(name, text, texts));
}

export async function emptyDisk(): Promise<void> {
  await clear(texts);
}
