import { addDays, monthName, weekdayOf, weekdays } from '@foyer/domain';

export const monthStart = (date: string): string => `${date.slice(0, 8)}01`;

export function addMonths(date: string, months: number): string {
  const first = new Date(monthStart(date));
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 10);
}

export const monthEnd = (date: string): string => addDays(addMonths(date, 1), -1);

export const weekStart = (date: string): string =>
  addDays(date, -weekdays.indexOf(weekdayOf(date)));

export const formatMonth = (date: string): string => `${monthName(date)} ${date.slice(0, 4)}`;
