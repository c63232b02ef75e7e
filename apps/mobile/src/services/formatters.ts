const formatters = new Map<string, Intl.DateTimeFormat>();

function create(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    // Android can name a zone "GMT+05:30", which Hermes rejects. Its own default is then right.
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

/** Making a formatter costs far more than using one. */
export function formatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const known = formatters.get(key) ?? create(locale, options);
  formatters.set(key, known);
  return known;
}
