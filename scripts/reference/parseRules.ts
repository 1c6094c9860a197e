import type { RefRule } from '@/reference/rules';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const DATE_LINE = /^These rules are effective as of (\w{3})\w*\.? (\d{1,2}),? (\d{4})/i;
/** The dot and the space after the number are both optional, because editions omit them. */
const RULE_LINE = /^(\d{3}\.\d+[a-z]{0,2})\.? ?(.+)$/;
const HEADING_LINE = /^(\d|\d{3})(?:\. ?| )([A-Z].{0,80}[^.”)])$/;
/** A numbered sense or a cross-reference continues a glossary entry even after a blank line. */
const DEFINITION_CONTINUATION = /^(?:\d+\. |See )/;

export interface GlossaryEntry {
  term: string;
  definition: string;
}

export interface RulesDocument {
  /** YYYY-MM-DD. */
  effectiveDate: string;
  rules: RefRule[];
  glossary: GlossaryEntry[];
}

function parseEffectiveDate(lines: string[]): string {
  const match = lines.map((line) => DATE_LINE.exec(line)).find(Boolean);
  const [, monthName = '', day = '', year = ''] = match ?? [];
  const month = MONTHS.indexOf(monthName.toLowerCase()) + 1;
  if (month === 0) {
    throw new Error('no line reads "These rules are effective as of <Month> <day>, <year>"');
  }
  return `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** A line without a number is an example or a further paragraph of the rule above it. */
function parseRuleLines(lines: string[]): RefRule[] {
  const rules: RefRule[] = [];
  for (const line of lines.filter(Boolean)) {
    const [, number, text] = RULE_LINE.exec(line) ?? HEADING_LINE.exec(line) ?? [];
    const previousRule = rules.at(-1);
    if (number && text) rules.push({ number, text });
    else if (previousRule) previousRule.text += `\n${line}`;
  }
  return rules;
}

function parseGlossaryLines(lines: string[]): GlossaryEntry[] {
  const entries: GlossaryEntry[] = [];
  lines.forEach((line, lineIndex) => {
    if (line === '') return;
    const entry = entries.at(-1);
    const canBeTerm = lines[lineIndex - 1] === '' && !DEFINITION_CONTINUATION.test(line);
    if (!entry || (canBeTerm && entry.definition)) entries.push({ term: line, definition: '' });
    else entry.definition += entry.definition ? `\n${line}` : line;
  });
  return entries;
}

/** Parses the text edition of the Comprehensive Rules. */
export function parseRules(text: string): RulesDocument {
  // \s includes the no-break space and the byte order mark.
  const lines = text.split(LINE_BREAK).map((line) => line.replace(/\s+/g, ' ').trim());
  const effectiveDate = parseEffectiveDate(lines);

  // The contents list ends with "Glossary" and "Credits". Both appear again after the rules.
  const contentsEnd = lines.indexOf('Credits');
  const glossaryStart = lines.indexOf('Glossary', contentsEnd);
  const creditsStart = lines.indexOf('Credits', glossaryStart);
  if (contentsEnd === -1 || glossaryStart === -1 || creditsStart === -1) {
    throw new Error('the text is truncated: "Glossary" and "Credits" must follow the rules');
  }

  const rules = parseRuleLines(lines.slice(contentsEnd + 1, glossaryStart));
  const glossary = parseGlossaryLines(lines.slice(glossaryStart + 1, creditsStart));
  if (rules.length === 0) throw new Error('the text has no numbered rules');
  if (glossary.length === 0) throw new Error('the glossary has no entries');
  return { effectiveDate, rules, glossary };
}
