import dayjs from 'dayjs';

/** "January 2027" */
export function formatMonth(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

/** "Today", "Yesterday", "Thu 7 Jan" */
export function formatDay(day: string, nowMs: number): string {
  const date = dayjs(day);
  if (date.isSame(nowMs, 'day')) return 'Today';
  if (date.add(1, 'day').isSame(nowMs, 'day')) return 'Yesterday';
  return date.format('ddd D MMM');
}
