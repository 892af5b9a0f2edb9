// Amounts are integers in the currency's minor unit.
export const MAX_AMOUNT = 100_000_000;

// Percentages carry up to three decimals, so they are scaled to integers before any division.
const PERCENT_SCALE = 1000;
const formatByCurrency = new Map();

function getCurrencyFormat(currency) {
  if (!formatByCurrency.has(currency)) {
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    const digitCount = formatter.resolvedOptions().maximumFractionDigits;
    formatByCurrency.set(currency, { formatter, digitCount });
  }
  return formatByCurrency.get(currency);
}

export function getCurrencyDigits(currency) {
  return getCurrencyFormat(currency).digitCount;
}

export function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function calculatePercentage(amount, percent) {
  return divideHalfUp(amount * Math.round(percent * PERCENT_SCALE), 100 * PERCENT_SCALE);
}

export function calculateIncludedTax(amount, taxPct) {
  const scaledRate = Math.round(taxPct * PERCENT_SCALE);
  return divideHalfUp(amount * scaledRate, 100 * PERCENT_SCALE + scaledRate);
}

/** Formats 125000 USD as "$1,250.00". */
export function formatMoney(amount, currency) {
  const { formatter, digitCount } = getCurrencyFormat(currency);
  return formatter.format(amount / 10 ** digitCount);
}

/** Formats 125049 USD as "$1,250", for charts. */
export function formatShortMoney(amount, currency) {
  const minorUnitCount = 10 ** getCurrencyDigits(currency);
  const wholeAmount = divideHalfUp(amount, minorUnitCount) * minorUnitCount;
  return formatMoney(wholeAmount, currency).replace(/\.0+$/, '');
}

/** Formats 125000 USD as "1250.00", for inputs and spreadsheets. */
export function formatDecimal(amount, currency) {
  const digitCount = getCurrencyDigits(currency);
  return (amount / 10 ** digitCount).toFixed(digitCount);
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}(?<separator>[.,'’ ])\d{3}(\k<separator>\d{3})*$/;

/** Parses a typed amount such as "12,50" or "$1,250.00". Returns null if invalid or ambiguous. */
export function parseMoney(text, currency) {
  const digitCount = getCurrencyDigits(currency);
  const numberText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, '')
    .trim();
  // A separator starts the fraction only if few enough digits follow; otherwise it groups.
  const fractionPattern = new RegExp(`^(.*?)(?:([.,])(\\d{0,${Math.max(digitCount, 2)}}))?$`, 's');
  const [, integerText, decimalSeparator, fractionText = ''] = numberText.match(fractionPattern);
  const groupSeparator = integerText.match(GROUPED_INTEGER)?.groups.separator;

  const isMalformed = groupSeparator
    ? groupSeparator === decimalSeparator
    : !/^\d+$/.test(integerText + fractionText);
  // "1.250" is either a thousands group or a fraction with one digit too many.
  const isAmbiguous = digitCount > 0 && !decimalSeparator && /^\d+[.,]\d{3}$/.test(integerText);
  const isTooPrecise = /[1-9]/.test(fractionText.slice(digitCount));
  if (isMalformed || isAmbiguous || isTooPrecise) return null;

  const minorDigits = fractionText.slice(0, digitCount).padEnd(digitCount, '0');
  return Number(integerText.replace(/\D/g, '') + minorDigits);
}
