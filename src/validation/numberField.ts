import {t} from 'i18next';
import {z} from 'zod';

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal comma ("72,5") and a thousands separator ("1,013"). Other text is NaN. */
function parseNumber(text: string): number {
  const normalizedText = GROUPED_NUMBER_PATTERN.test(text)
    ? text.replace(/,/g, '')
    : text.replace(',', '.').replace(/^[−–]/, '-');
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function buildNumberField({
  min,
  max,
  isInteger = false,
}: NumberRange): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(
      text => {
        const value = parseNumber(text);
        return (
          value >= min &&
          value <= max &&
          (!isInteger || Number.isInteger(value))
        );
      },
      {
        error: () =>
          t(
            isInteger ? 'logEditor.errors.integer' : 'logEditor.errors.number',
            {min, max},
          ),
      },
    )
    .transform(parseNumber);
}

/** An empty field is null. */
export function buildOptionalNumberField(
  range: NumberRange,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(buildNumberField(range).nullable());
}
