import dayjs from 'dayjs';

/** "January 2027" */
export function formatMonth(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

/** "Today", "Yesterday", "Thursday 7 January", and with the year for an earlier year. */
export function formatDay(day: string, nowMs: number): string {
  const date = dayjs(day);
  if (date.isSame(nowMs, 'day')) return 'Today';
  if (date.add(1, 'day').isSame(nowMs, 'day')) return 'Yesterday';
  return date.format(date.isSame(nowMs, 'year') ? 'dddd D MMMM' : 'ddd D MMM YYYY');
}
