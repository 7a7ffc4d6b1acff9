import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** "1,000" and "1.000" are each one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** A trailing zero keeps 1.609 from reading as 1609. */
function formatUnambiguousText(value: number): string {
  const text = String(value);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** Turns a comma into a point, and removes spaces at the ends, at the point and between thousands. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/\s*[.,]\s*/g, '.')
    .replace(/\s+(?=\d{3}\b)/g, '');
}

/**
 * Parses a number field. Other text becomes NaN, which the field's own schema then refuses. Three
 * decimals, as in "42.195", are ambiguous unless reading them as thousands exceeds `maxValue`.
 */
export function createNumberTextSchema(maxValue: number): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    const text = normalizeNumberText(input);
    const thousandsValue = Number(text.replace('.', ''));
    if (AMBIGUOUS_PATTERN.test(text) && thousandsValue <= maxValue) {
      const readings = `${thousandsValue} or ${formatUnambiguousText(Number(text))}`;
      context.addIssue(`${input.trim()} can be read in two ways. Enter ${readings}`);
    }
    return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
  });
}

/** For a field of whole numbers, where "1,000" must never become 1. */
export const numberTextSchema = createNumberTextSchema(Infinity);
