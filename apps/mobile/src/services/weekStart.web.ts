type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const MONDAY = 1;

// expo-localization reads a property that browsers have since replaced with this method.
export function firstWeekday(): number {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
