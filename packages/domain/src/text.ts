import * as z from 'zod/mini';

/** Every limit counts code points. */
export const LIMITS = {
  label: 40,
  habitTitle: 60,
  entryTitle: 120,
  entryBody: 10_000,
  trigger: 500,
  resetNote: 500,
  photoCaption: 140,
  cardCaption: 80,
} as const;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function codePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${withCommas(count)} ${count === 1 ? noun : plural}`;
}

export function overLimit(text: string, limit: number): string | undefined {
  const excess = codePoints(text) - limit;
  if (excess <= 0) return undefined;
  return `${counted(excess, 'character')} over the limit of ${withCommas(limit)}`;
}

export function textUpTo(limit: number): z.ZodMiniString<string> {
  return z.string().check(withinLimit(limit));
}

export function trimmedUpTo(limit: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), withinLimit(limit));
}

function withinLimit(limit: number) {
  return z.refine<string>((text) => !overLimit(text, limit), {
    error: ({ input }) => overLimit(input as string, limit),
  });
}

export interface TextWithCursor {
  text: string;
  cursor: number;
}

// Chinese, Japanese and Thai put no spaces between words.
const NEEDS_NO_SPACE = /[\s\u0E00-\u0E7F\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]/;

/** Puts dictated words at the cursor, spaced from their neighbours. Nothing is replaced. */
export function insertWords({ text, cursor }: TextWithCursor, words: string): TextWithCursor {
  const before = text.slice(0, cursor);
  const after = text.slice(cursor);
  const gap = (neighbour: string) => (neighbour && !NEEDS_NO_SPACE.test(neighbour) ? ' ' : '');
  const upToCursor = before + gap(before.slice(-1)) + words.trim();
  const trailingGap = /^[.,!?;:)]/.test(after) ? '' : gap(after.charAt(0));
  return { text: upToCursor + trailingGap + after, cursor: upToCursor.length };
}
