/**
 * Spells out the characters that a terminal would obey, or that reorder the text
 * around them. The spelling is JSON's, so JSON stays valid and means the same.
 */
export const asPlainText = (line: string): string =>
  line.replace(
    /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
