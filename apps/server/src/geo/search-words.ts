const MAX_TYPED_WORDS = 8;

/** Letters that are not a plain letter plus an accent. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** The words of a name or a query, without case, accents or punctuation. */
export function searchWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßøæœłđı]/g, (letter) => SPELLINGS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words of a query that count. */
export function typedWords(query: string): string[] {
  return searchWords(query).slice(0, MAX_TYPED_WORDS);
}
