import dayjs from 'dayjs';

/** An ISO 8601 timestamp, or milliseconds since the Unix epoch. */
type Instant = string | number;

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "7 Jan 2027" */
export function formatDate(instant: Instant): string {
  return dayjs(instant).format('D MMM YYYY');
}

/** The time of day in the device's own 12-hour or 24-hour format. */
export function formatTime(instant: Instant): string {
  return timeFormat.format(dayjs(instant).toDate());
}

/** "7 Jan 2027, 14:05" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "14:05" for today, "yesterday, 14:05", and the date for anything earlier. */
export function formatRecentTime(instant: Instant, nowMs: number): string {
  const now = dayjs(nowMs);
  if (now.isSame(instant, 'day')) return formatTime(instant);
  if (now.subtract(1, 'day').isSame(instant, 'day')) return `yesterday, ${formatTime(instant)}`;
  return formatDate(instant);
}

/** "just now", "5 min ago", "3 h ago", "2 days ago", and the date after a week. */
export function formatRelativeTime(instant: Instant, nowMs: number): string {
  const minutes = dayjs(nowMs).diff(instant, 'minute');
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 7) return days === 1 ? '1 day ago' : `${days} days ago`;
  return formatDate(instant);
}
