const SENSITIVE = [
  /[^\s"'<(=]+@[^\s"'>)/]+\.[a-z]{2,}/gi, // email addresses
  /\?[\w-]+=\S*/g, // query strings
  /(?<![\w.])-?\d{1,3}\.\d{2,}(?![\d.]\d)/g, // coordinates
  /(?<![\w/-])[\w-]{43}(?![\w-])/g, // sign-in tokens and their hashes
  /Expo\w*PushToken\[[^\]]*\]/g,
  // Sign-in and join codes, but not a system error such as "ENOENT:" or a column in a stack.
  /(?<!\w|\d:)[A-Z\d]{6}(?![\w:])/g,
];

/** Errors quote their input. This takes out what could name or place a person, or let another in. */
export function scrub(text: string): string {
  return SENSITIVE.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
}
