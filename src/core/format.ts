const MILLISECONDS_PER_DAY = 86_400_000;

/** Constructing an Intl formatter is slow on Hermes, so each is made once, on first use. */
function createLazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
  createLazily(() => new Intl.DateTimeFormat(undefined, options));

const getNumberFormat = createLazily(() => new Intl.NumberFormat());
const getTimeFormat = createDateFormat({ hour: 'numeric', minute: '2-digit' });
const getDayFormat = createDateFormat({ day: 'numeric', month: 'short' });
const getFullDateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });

export function formatNumber(value: number): string {
  return getNumberFormat().format(value);
}

/** "1 page", "1,200 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Decimal units, as the phones' file managers use. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = sizeBytes === 0 ? 0 : Math.max(1, Math.round(sizeBytes / 1000));
  if (kilobytes < 1000) return `${formatNumber(kilobytes)} KB`;
  const megabytes = Math.round(sizeBytes / 100_000) / 10;
  if (megabytes < 1000) return `${formatNumber(megabytes)} MB`;
  return `${formatNumber(Math.round(megabytes / 100) / 10)} GB`;
}

/** "7 Jan 2027". */
export function formatFullDate(timestamp: number): string {
  return getFullDateFormat().format(timestamp);
}

/** The time for today, then "Yesterday", the day in this year, and the full date. */
export function formatDate(timestamp: number, now = Date.now()): string {
  const getMidnight = (time: number) => new Date(time).setHours(0, 0, 0, 0);
  const ageDays = Math.round((getMidnight(now) - getMidnight(timestamp)) / MILLISECONDS_PER_DAY);
  if (ageDays === 0) return getTimeFormat().format(timestamp);
  if (ageDays === 1) return 'Yesterday';
  const isThisYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return isThisYear ? getDayFormat().format(timestamp) : formatFullDate(timestamp);
}

/** "0:14", "12:05". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
