import type { SeatSummary } from '@/game/summary';

const MINUS_SIGN = '−';
const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60 * MS_PER_SECOND;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const DAYS_PER_WEEK = 7;

export function formatInteger(value: number): string {
  return value < 0 ? `${MINUS_SIGN}${-value}` : String(value);
}

export function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : formatInteger(delta);
}

export function formatPlayerCount(count: number): string {
  return count === 1 ? '1 player' : `${count} players`;
}

export function formatSeatLabel({ name, life, knockedOut }: SeatSummary): string {
  return `${name}, ${life} life${knockedOut ? ', knocked out' : ''}`;
}

export function formatManageLabel(name: string, isActive: boolean): string {
  return `Manage ${name}${isActive ? ', active player' : ''}`;
}

/** Formats as m:ss, and as h:mm:ss from one hour. */
export function formatTimer(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) return `${Math.floor(durationMs / MS_PER_SECOND)} s`;
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = Math.floor(durationMs / MS_PER_MINUTE) % 60;
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

export function formatTimeOfDay(timestamp: number): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Names the local calendar day of `timestamp` relative to `now`. */
export function formatDay(timestamp: number, now: number): string {
  const getMidnight = (time: number) => new Date(time).setHours(0, 0, 0, 0);
  const dayCount = Math.round((getMidnight(now) - getMidnight(timestamp)) / MS_PER_DAY);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const format: Intl.DateTimeFormatOptions =
    dayCount < DAYS_PER_WEEK ? { weekday: 'long' } : { month: 'short', day: 'numeric' };
  return new Date(timestamp).toLocaleDateString('en-US', format);
}

export function formatAge(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  const dayCount = Math.floor(ageMs / MS_PER_DAY);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}
