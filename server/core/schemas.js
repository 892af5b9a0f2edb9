import { z } from 'zod';
import { normalizeCode } from '../../rules/codes.js';
import { MAX_AMOUNT } from '../../rules/money.js';

function describeBound({ origin }, comparison, bound) {
  if (origin === 'string') return `Use ${comparison} ${bound} characters.`;
  if (origin === 'array') return `Choose ${comparison} ${bound}.`;
  return `Must be ${comparison} ${bound}.`;
}

// The app shows these beside the field, so they replace zod's technical defaults.
z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === '') return 'This is required.';
    if (issue.code === 'too_small') return describeBound(issue, 'at least', issue.minimum);
    if (issue.code === 'too_big') return describeBound(issue, 'at most', issue.maximum);
    if (issue.code === 'invalid_value') return `Choose one of: ${issue.values.join(', ')}.`;
    if (issue.expected === 'int') return 'Enter a whole number.';
    if (issue.expected === 'number') return 'Enter a number.';
    return "This doesn't look right.";
  },
});

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

/** Trimmed text. Every string from a request that reaches SQL must go through this. */
export function createTextSchema(maxLength, minLength = 1) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, "This contains a character that we can't store.");
}

export function createPercentSchema(maximum, decimalCount = 2) {
  return z
    .number()
    .min(0)
    .max(maximum)
    .refine(
      (value) => Number(value.toFixed(decimalCount)) === value,
      `Use at most ${decimalCount} decimals.`,
    );
}

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}

export const idSchema = z.guid().toLowerCase();
export const amountSchema = z.int().min(0).max(MAX_AMOUNT, 'That amount is too large.');
export const dateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= '1900' && date < '2200', 'Enter a valid date.');
export const typedCodeSchema = createTextSchema(64).overwrite(normalizeCode);
export const attemptIdSchema = createTextSchema(100).describe(
  'Send the same value again only to repeat a request whose reply was lost',
);
export const reasonBody = z.object({ reason: createTextSchema(200) });
export const searchTextSchema = createTextSchema(120, 0).optional();
export const noContentResponse = { 204: z.undefined().describe('No content') };
export const codeBody = z.object({ code: typedCodeSchema });
export const overrideBody = z.object({
  override: z
    .boolean()
    .default(false)
    .describe('Admit although the venue is full or others are ahead'),
});
