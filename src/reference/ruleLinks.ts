import type { Range } from './dataset';

/** A range of text that opens a rule. */
export interface Link extends Range {
  ruleNumber: string;
}

/** Matches "section 8", "702", "702.19", "702.19b" and "603.7d–g". */
const CITATION_PATTERN = /\b(?:[Ss]ection (\d)|(\d{3}(?:\.\d+[a-z]{0,2})?)(?:–[a-z])?)\b/g;
/** Matches the text before "721" in "rule 721" and in "rules 716, 720, and 721". */
const CITATION_PREFIX = /\b(?:rules?|see) (?:\d[\w.]*(?:,? (?:and|or|through) |, |–))*$/i;
const MAX_PREFIX_LENGTH = 80;

/** A bare three-digit number can also be a quantity, as in "100 cards". */
function isSectionCitation(text: string, { start, end }: Range): boolean {
  const isFollowedByTitle = text.startsWith(', “', end);
  const precedingText = text.slice(Math.max(0, start - MAX_PREFIX_LENGTH), start);
  return isFollowedByTitle || CITATION_PREFIX.test(precedingText);
}

/** Returns every citation of a rule in `text`, whether or not that rule exists. */
export function findCitations(text: string): Link[] {
  return [...text.matchAll(CITATION_PATTERN)].flatMap((match) => {
    const [citation, chapterNumber, number = ''] = match;
    const range = { start: match.index, end: match.index + citation.length };
    if (number.length === 3 && !isSectionCitation(text, range)) return [];
    return [{ ...range, ruleNumber: chapterNumber ?? number }];
  });
}

/** Returns the citations in `text` that name one of `ruleNumbers`. */
export function findRuleLinks(ruleNumbers: string[], text: string): Link[] {
  return findCitations(text).filter((link) => ruleNumbers.includes(link.ruleNumber));
}
