import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A local calendar date, YYYY-MM-DD. Keys compare and sort as plain strings. */
export type DateKey = string;
/** YYYY-MM */
export type MonthKey = string;

/** Noon exists in every zone on every day; midnight does not. */
function noonOf(key: DateKey | MonthKey): Date {
  return new Date(+key.slice(0, 4), +key.slice(5, 7) - 1, +key.slice(8) || 1, 12);
}

function keyOf(date: Date): DateKey {
  return dateKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

export function dateKey(year: number, month: number, day: number): DateKey {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function dateIn(month: MonthKey, day: number): DateKey {
  return `${month}-${twoDigits(day)}`;
}

export function isDateKey(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && keyOf(noonOf(text)) === text;
}

export function shiftDate(date: DateKey, days: number): DateKey {
  return keyOf(addDays(noonOf(date), days));
}

export function monthOf(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function dayOfMonth(date: DateKey): number {
  return +date.slice(8);
}

export function shiftMonth(month: MonthKey, months: number): MonthKey {
  return monthOf(keyOf(addMonths(noonOf(month), months)));
}

/** Sunday is 0. */
export function weekdayOf(date: DateKey): number {
  return noonOf(date).getDay();
}

export function earlier(a: DateKey, b: DateKey): DateKey {
  return a < b ? a : b;
}

export function later(a: DateKey, b: DateKey): DateKey {
  return a > b ? a : b;
}

/** Both ends included; empty when `last` comes first. */
export function datesBetween(first: DateKey, last: DateKey): DateKey[] {
  return monthsBetween(first, last)
    .flatMap(datesOfMonth)
    .filter((date) => date >= first && date <= last);
}

export function monthsBetween(first: DateKey, last: DateKey): MonthKey[] {
  const months = [];
  for (let month = monthOf(first); month <= monthOf(last); month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

function datesOfMonth(month: MonthKey): DateKey[] {
  return Array.from({ length: getDaysInMonth(noonOf(month)) }, (_, day) => dateIn(month, day + 1));
}

/** Seven places a week; null where the week reaches outside the dates. */
export type Week = (DateKey | null)[];

function placeInWeek(date: DateKey, firstWeekday: number): number {
  return (weekdayOf(date) - firstWeekday + 7) % 7;
}

function inWeeks(first: DateKey, dates: DateKey[], firstWeekday: number): Week[] {
  const lead = placeInWeek(first, firstWeekday);
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => dates[week * 7 + place - lead] ?? null),
  );
}

export function monthGrid(month: MonthKey, firstWeekday: number): Week[] {
  return inWeeks(dateIn(month, 1), datesOfMonth(month), firstWeekday);
}

/** The last `count` weeks, of which the final one stops at today. */
export function recentWeeks(today: DateKey, count: number, firstWeekday: number): Week[] {
  const first = shiftDate(today, -placeInWeek(today, firstWeekday) - (count - 1) * 7);
  return inWeeks(first, datesBetween(first, today), firstWeekday);
}
