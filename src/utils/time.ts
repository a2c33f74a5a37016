import dayjs from 'dayjs';

/** "Just now", "5 min ago", "3 h ago", "2 d ago", then the date. */
export function formatTimestampAge(timestamp: string, nowMs: number): string {
  const minuteCount = dayjs(nowMs).diff(timestamp, 'minute');
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return `${hourCount} h ago`;
  if (hourCount < 24 * 7) return `${Math.floor(hourCount / 24)} d ago`;
  return dayjs(timestamp).format('D MMM YYYY');
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
