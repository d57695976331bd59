// A token of any length matches, so that the server reports a truncated link as unknown.
const LINK_PATTERN = /\/join\/([\w-]+)/;
const TOKEN_PATTERN = /^\s*([\w-]{22})\s*$/;

/** Accepts an `https://` or `standboard://` link, a message that contains one, or a bare token. */
export function parseInviteToken(text: string): string | null {
  return (LINK_PATTERN.exec(text) ?? TOKEN_PATTERN.exec(text))?.[1] ?? null;
}
