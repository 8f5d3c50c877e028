import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(): Promise<Blob | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}

export async function saveFile(
  name: string,
  type: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A browser hands files over without keeping a copy. */
export function discardCopy(_uri: string): void {}

export function forgetFiles(): void {}
