import {t} from 'i18next';
import {z} from 'zod';

interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Reads "1,200" as 1200 when 1.2 is also in range. */
  prefersThousands?: boolean;
}

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** A comma is a decimal mark ("72,5") or a thousands separator ("1,013"), whichever fits the range. */
function parseNumber(
  text: string,
  {min, max, isInteger, prefersThousands = isInteger}: NumberRange,
): number | undefined {
  const candidates = [text.replace(',', '.').replace(/^[−–]/, '-')];
  if (GROUPED_NUMBER_PATTERN.test(text)) {
    candidates.push(text.replace(/,/g, ''));
  }
  return (prefersThousands ? candidates.reverse() : candidates)
    .filter(candidate => NUMBER_PATTERN.test(candidate))
    .map(Number)
    .find(
      value =>
        value >= min && value <= max && (!isInteger || Number.isInteger(value)),
    );
}

export function buildNumberField(
  range: NumberRange,
): z.ZodType<number, string> {
  const {min, max, isInteger} = range;
  return z
    .string()
    .transform(text => parseNumber(text.trim(), range))
    .pipe(
      z.number({
        error: () =>
          t(`logEditor.errors.${isInteger ? 'integer' : 'number'}`, {min, max}),
      }),
    );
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
