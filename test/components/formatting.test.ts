import { formatDay, formatDelta, formatDuration, formatTimer } from '@/components/formatting';

test.each([
  [10, '+10'],
  [0, '0'],
  [-8, '−8'],
])('the delta %i reads %s', (delta, expectedText) => {
  expect(formatDelta(delta)).toBe(expectedText);
});

test.each([
  [5, '0:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('a timer of %i s reads %s', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});

test.each([
  [58, '58 min'],
  [102, '1 h 42 min'],
])('a duration of %i min reads %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});

test.each([
  [11, 'Today'],
  [10, 'Yesterday'],
  [8, 'Friday'],
  [2, 'Jan 2'],
])('on 11 January, day %i reads %s', (day, expectedText) => {
  const now = new Date(2027, 0, 11, 0, 30).getTime();

  expect(formatDay(new Date(2027, 0, day, 0, 15).getTime(), now)).toBe(expectedText);
});
