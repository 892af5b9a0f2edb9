// Omits characters that are mistaken for each other: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V.
export const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';
export const TYPED_CODE_LENGTH = 8;

/** Typed codes of every kind ignore case, spaces, dashes and the invisible marks of pasted text. */
export function normalizeCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .toUpperCase();
}
