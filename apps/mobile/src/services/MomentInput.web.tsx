import { useState, type CSSProperties, type ReactElement } from 'react';
import type { MomentInputProps } from './MomentInput.types';

type Mode = MomentInputProps['mode'];

interface Field {
  value: number;
  /** The last complete instant, which supplies the part that this field doesn't show. */
  complete: number;
  /** What was typed and the value it gave, so that the field isn't rewritten mid-word. */
  typed?: { text: string; value: number };
}

const pad = (part: number, length = 2) => String(part).padStart(length, '0');

function toText(mode: Mode, instant: number): string {
  if (Number.isNaN(instant)) return '';
  const at = new Date(instant);
  return mode === 'date'
    ? `${pad(at.getFullYear(), 4)}-${pad(at.getMonth() + 1)}-${pad(at.getDate())}`
    : `${pad(at.getHours())}:${pad(at.getMinutes())}`;
}

function toInstant(mode: Mode, text: string, other: number): number {
  const date = mode === 'date' ? text : toText('date', other);
  const time = mode === 'time' ? text : toText('time', other);
  // On the way to 2024 a browser reports the years 0002, 0020 and 0202.
  if (!date || !time || date.startsWith('0')) return NaN;
  return new Date(`${date}T${time}`).getTime();
}

export function MomentInput({
  mode,
  label,
  value,
  colors,
  scheme,
  fontFamily,
  onChange,
}: MomentInputProps): ReactElement {
  const [field, setField] = useState<Field>({ value, complete: value });
  if (!Object.is(value, field.value)) {
    setField({
      value,
      complete: Number.isNaN(value) ? field.complete : value,
      typed: Object.is(value, field.typed?.value) ? field.typed : undefined,
    });
  }

  function type(text: string) {
    const next = toInstant(mode, text, field.complete);
    setField({ ...field, typed: { text, value: next } });
    if (!Object.is(next, value)) onChange(next);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      // Stops the year at four digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={field.typed?.text ?? toText(mode, field.complete)}
      onChange={(event) => type(event.target.value)}
      style={{
        ...style,
        color: colors.text,
        backgroundColor: colors.fill,
        outlineColor: colors.accent,
        colorScheme: scheme,
        fontFamily,
      }}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: 52,
  padding: '8px 16px',
  border: 'none',
  borderRadius: 16,
  fontSize: '1rem',
};
