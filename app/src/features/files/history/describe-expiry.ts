import { formatCount } from '@tuckloft/core/format/format-count';
import dayjs from 'dayjs';

/** "12 days left" */
export function describeExpiry(expiresAt: string, nowMs: number): string {
  const dayCount = Math.round(dayjs(expiresAt).diff(nowMs, 'day', true));
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Less than a day left';
}
