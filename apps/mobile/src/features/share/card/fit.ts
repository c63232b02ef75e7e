function emsOf(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  if (code >= 0x2190) return 1.25;
  if (/[ .,:;!'ijlt]/.test(character)) return 0.32;
  if (/[MWmw@%]/.test(character)) return 0.96;
  return /[a-z]/.test(character) ? 0.58 : 0.7;
}

// Words don't fill their lines to the end.
const LINE_USE = 0.85;

/**
 * The largest size, up to `largest`, at which the text fits its lines. It is estimated on the
 * generous side, because only the system can measure every script.
 */
export function fittedSize(text: string, largest: number, width: number, lines = 1): number {
  const ems = [...text].reduce((sum, character) => sum + emsOf(character), 0);
  const room = lines === 1 ? width : width * lines * LINE_USE;
  return Math.floor(Math.min(largest, room / ems));
}
