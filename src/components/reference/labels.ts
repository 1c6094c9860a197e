import type { KeywordKind } from '@/reference/keywords';
import type { Tint } from '@/theme/colors';

export const KEYWORD_TAGS: Record<KeywordKind, { label: string; tint: Tint }> = {
  ability: { label: 'Ability', tint: 'violet' },
  action: { label: 'Action', tint: 'blue' },
  glossary: { label: 'Glossary', tint: 'neutral' },
};

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Formats a YYYY-MM-DD calendar date as "Feb 7, 2025". No time zone applies to it. */
export function formatDate(isoDate: string): string {
  const [year, month = 1, day] = isoDate.split('-').map(Number);
  return `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
}
