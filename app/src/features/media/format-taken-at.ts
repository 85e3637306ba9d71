import dayjs from 'dayjs';
import { formatTime } from '../../format/format-date';
import type { ViewerItem } from './viewer-item';

/** The date and time at which the item was taken, as read on a clock at that location. */
export function formatTakenAt({
  localTime,
  file,
}: ViewerItem): { date: string; time: string } | null {
  const takenAt = localTime ?? file?.takenAt;
  if (!takenAt) return null;
  // A UTC stamp says nothing about the location, so it is shown in the viewer's zone.
  const shownTime = takenAt.endsWith('Z') ? takenAt : takenAt.slice(0, 19);
  return { date: dayjs(shownTime).format('D MMMM YYYY'), time: formatTime(shownTime) };
}
