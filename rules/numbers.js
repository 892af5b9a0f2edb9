/** Parses "900", "1,200" or "1 200". Returns null for anything else. */
export function parseWholeNumber(text) {
  const digits = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([.,'’ ]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
}

/** Parses "7.5", "7,5 %" or "−73.99°". Returns null for anything else. */
export function parseDecimal(text) {
  const number = text
    .normalize('NFKC')
    .replace(/[%°]\s*$/, '')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : null;
}
