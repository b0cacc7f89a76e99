import { LOCALE } from '../config/locale';

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };
const dateFormat = new Intl.DateTimeFormat(LOCALE, DATE_OPTIONS);
const calendarDayFormat = new Intl.DateTimeFormat(LOCALE, {
  ...DATE_OPTIONS,
  timeZone: 'UTC',
});
const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, {
  ...DATE_OPTIONS,
  hour: '2-digit',
  minute: '2-digit',
});

/** Parses a timestamp, or a YYYY-MM-DD date as local (not UTC) midnight. */
export function parseIsoDate(text) {
  const dateParts = ISO_DATE_PATTERN.exec(text);
  if (!dateParts) {
    return new Date(text);
  }
  const [year, month, day] = dateParts.slice(1).map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function toIsoDate(date) {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Formats a timestamp's local day, or a YYYY-MM-DD date as that same day. */
export function formatDate(isoText) {
  const format = ISO_DATE_PATTERN.test(isoText)
    ? calendarDayFormat
    : dateFormat;
  return format.format(new Date(isoText));
}

export function formatDateTime(isoText) {
  return dateTimeFormat.format(parseIsoDate(isoText));
}

/** Formats a countdown as in "4:05". */
export function formatDuration(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatTime(isoText) {
  return parseIsoDate(isoText).toLocaleTimeString(LOCALE, {
    hour: '2-digit',
    minute: '2-digit',
  });
}
