import type { Dataset } from './dataset';

const MAX_TITLE_LENGTH = 80;

/** A chapter ("7"), section ("702"), rule ("702.19") or subrule ("702.19b"). */
export interface RefRule {
  number: string;
  /** Paragraphs and examples, one per line. */
  text: string;
}

export interface RulePage {
  rule: RefRule;
  parent: RefRule | null;
  /** The rules below `rule` in document order, without the contents of titled rules. */
  descendants: RefRule[];
}

export function isSubrule(number: string): boolean {
  return /[a-z]$/.test(number);
}

/** Chapters and sections are headings. The rest are the numbered rules. */
export function isHeading(number: string): boolean {
  return !number.includes('.');
}

/** Whether the text is a title, such as "Trample", rather than a sentence. */
export function hasTitle({ number, text }: RefRule): boolean {
  if (isHeading(number)) return true;
  return !isSubrule(number) && text.length <= MAX_TITLE_LENGTH && !/[.:\n]/.test(text);
}

export function getParentNumber(number: string): string | null {
  if (isSubrule(number)) return number.replace(/[a-z]+$/, '');
  if (!isHeading(number)) return number.replace(/\..*/, '');
  return number.length > 1 ? number.charAt(0) : null;
}

export function getRule({ rules }: Dataset, ruleIndex: number): RefRule {
  return { number: rules.number[ruleIndex] ?? '', text: rules.text[ruleIndex] ?? '' };
}

export function findRule(dataset: Dataset, number: string): RefRule | null {
  const ruleIndex = dataset.rules.number.indexOf(number);
  return ruleIndex === -1 ? null : getRule(dataset, ruleIndex);
}

function findParent(dataset: Dataset, number: string): RefRule | null {
  const parentNumber = getParentNumber(number);
  return parentNumber === null ? null : findRule(dataset, parentNumber);
}

/** Returns the nearest title above rule `number`. */
export function findTopic(dataset: Dataset, number: string): string | undefined {
  const parent = findParent(dataset, number);
  if (!parent) return undefined;
  return hasTitle(parent) ? parent.text : findTopic(dataset, parent.number);
}

/** Compares whole number parts, so 702.19 does not contain 702.190. */
function isDescendant(number: string, ancestorNumber: string): boolean {
  const parentNumber = getParentNumber(number);
  if (parentNumber === null) return false;
  return parentNumber === ancestorNumber || isDescendant(parentNumber, ancestorNumber);
}

/** Returns the page that shows rule `number`. A subrule is shown on the page of its parent. */
export function findRulePage(dataset: Dataset, number: string): RulePage | null {
  const numbers = dataset.rules.number;
  const pageNumber = (isSubrule(number) ? findParent(dataset, number)?.number : null) ?? number;
  const pageIndex = numbers.indexOf(pageNumber);
  if (pageIndex === -1) return null;

  const descendants: RefRule[] = [];
  let titledNumber: string | null = null;
  for (let index = pageIndex + 1; isDescendant(numbers[index] ?? '', pageNumber); index += 1) {
    const rule = getRule(dataset, index);
    if (titledNumber && isDescendant(rule.number, titledNumber)) continue;
    descendants.push(rule);
    titledNumber = hasTitle(rule) ? rule.number : null;
  }
  const parent = findParent(dataset, pageNumber);
  return { rule: getRule(dataset, pageIndex), parent, descendants };
}
