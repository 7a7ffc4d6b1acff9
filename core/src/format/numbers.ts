import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** "1,000" and "1.000" are each one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Returns the text of a number field. A trailing zero keeps 1.609 from reading as 1609. */
export function formatNumberText(value: number): string {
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

/** Parses a number field. Other text becomes NaN, which the field's own schema then refuses. */
export const numberTextSchema = z.string().transform((input, context) => {
  const text = normalizeNumberText(input);
  if (AMBIGUOUS_PATTERN.test(text)) {
    const readings = `${text.replace('.', '')} or ${formatNumberText(Number(text))}`;
    context.addIssue(`${input.trim()} can be read in two ways. Enter ${readings}`);
  }
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
});
