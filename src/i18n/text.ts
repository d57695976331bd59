import {t} from 'i18next';

/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Joins the parts that are present: "Nov 11 · AM". */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1,204", or "37.5". */
export function formatCount(value: number): string {
  return t('common.number', {value});
}
