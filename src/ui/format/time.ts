const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const dayFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });

/** "Jan 6", with the year when it is not the current one. */
export function formatDate(timestamp: string): string {
  const date = new Date(timestamp);
  return (date.getFullYear() === new Date().getFullYear() ? dayFormat : fullDateFormat).format(
    date,
  );
}

/** Formats a `YYYY-MM-DD` date, which has no time zone: "Mar 10, 2021". */
export function formatCalendarDate(date: string): string {
  return fullDateFormat.format(new Date(`${date}T12:00:00`));
}

/** "Jan 6, 3:40 PM". */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${timeFormat.format(new Date(timestamp))}`;
}

function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  }
  if (durationMs < 3 * DAY_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h`;
  }
  return `${Math.floor(durationMs / DAY_MS)} days`;
}

/** "5 h left". It rounds down, so it never promises time that is not there. */
export function formatTimeLeft(deadline: string, now: number): string {
  const remainingMs = Date.parse(deadline) - now;
  return remainingMs > 0
    ? `${formatDuration(remainingMs)} left`
    : `${formatDuration(-remainingMs)} overdue`;
}

/** "12 min ago", or the date after a day. */
export function formatTimeAgo(timestamp: string, now: number): string {
  const elapsedMs = now - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) {
    return 'Just now';
  }
  return elapsedMs < DAY_MS ? `${formatDuration(elapsedMs)} ago` : formatDate(timestamp);
}
