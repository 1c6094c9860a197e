import { toLinkPhrase } from '@/reference/keywordLinks';
import type { KeywordKind, RefKeyword } from '@/reference/keywords';
import { normalizeText } from '@/reference/normalization';
import { findRuleLinks } from '@/reference/ruleLinks';
import { getParentNumber, hasTitle, isSubrule } from '@/reference/rules';

import { compareStrings } from './createIndexes';
import type { GlossaryEntry, RulesDocument } from './parseRules';

const SECTION_TITLES = [
  { kind: 'ability', title: 'Keyword Abilities' },
  { kind: 'action', title: 'Keyword Actions' },
] as const;

/** Keyword actions that are ordinary verbs on most cards. They are searchable, but never links. */
const UNLINKED_ACTIONS = new Set([
  ...['activate', 'attach', 'cast', 'counter', 'create', 'destroy', 'discard', 'double'],
  ...['exchange', 'exile', 'play', 'reveal', 'sacrifice', 'search', 'shuffle', 'tap', 'triple'],
  'untap',
]);

/** Matches the definition of an ability that the rules describe under another keyword. */
const VARIANT_DEFINITION = /^(?:See [A-Z]|[^.]*\bvariant\b|An? \w+ ability\b)/;
/** Captures the term in "See Landwalk." and in "A partner ability". */
const CROSS_REFERENCE = /\bSee “?([A-Z][^.]*)\.|^An? (\w+) ability\b/;

/** Splits titles such as "Daybound and Nightbound" and "∞ (Infinity)" into their keywords. */
function getTitleTerms(title: string): string[] {
  return title.replace(/ \(.*\)$/, '').split(' and ');
}

function getRuleKeywords({ rules }: RulesDocument): RefKeyword[] {
  return SECTION_TITLES.flatMap(({ kind, title }) => {
    const section = rules.find((rule) => rule.text === title);
    if (!section) throw new Error(`The rules have no section titled "${title}".`);
    return rules
      .filter((rule) => getParentNumber(rule.number) === section.number && hasTitle(rule))
      .flatMap(({ number, text }) =>
        getTitleTerms(text).map((term) => ({ term, kind, definition: '', ruleNumber: number })),
      );
  });
}

/** Merges the keyword abilities and keyword actions with the glossary, sorted by term. */
export function createKeywords(document: RulesDocument): RefKeyword[] {
  const ruleNumbers = document.rules.map((rule) => rule.number);
  const ruleKeywords = getRuleKeywords(document);
  const keywords = new Map(ruleKeywords.map((keyword) => [normalizeText(keyword.term), keyword]));

  /** The entry "Kicker, Kicked" has the key of the keyword "Kicker". */
  function getEntryKey({ term }: GlossaryEntry): string {
    const firstFormKey = normalizeText(term.replace(/,.*/, ''));
    return keywords.has(firstFormKey) ? firstFormKey : normalizeText(term);
  }
  const entries = new Map(document.glossary.map((entry) => [getEntryKey(entry), entry]));

  /** Returns the first rule that the entry cites, or else the entry that it refers to. */
  function findRuleNumber({ definition }: GlossaryEntry): string {
    const [, citedTerm, parentTerm] = CROSS_REFERENCE.exec(definition) ?? [];
    const target = entries.get(normalizeText(citedTerm ?? parentTerm ?? ''));
    const [link] = findRuleLinks(ruleNumbers, `${definition} ${target?.definition ?? ''}`);
    return link?.ruleNumber ?? '';
  }

  function getKind({ definition }: GlossaryEntry, ruleNumber: string): KeywordKind {
    const parentNumber = isSubrule(ruleNumber) ? getParentNumber(ruleNumber) : ruleNumber;
    const parent = ruleKeywords.find((keyword) => keyword.ruleNumber === parentNumber);
    return parent?.kind === 'ability' && VARIANT_DEFINITION.test(definition)
      ? 'ability'
      : 'glossary';
  }

  for (const [key, entry] of entries) {
    const ruleKeyword = keywords.get(key);
    const ruleNumber = ruleKeyword?.ruleNumber ?? findRuleNumber(entry);
    const kind = ruleKeyword?.kind ?? getKind(entry, ruleNumber);
    const term = ruleKeyword?.term ?? entry.term;
    keywords.set(key, { term, kind, definition: entry.definition, ruleNumber });
  }
  return [...keywords]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, keyword]) => keyword);
}

/** Returns `phrase` with its verb in the third person and the past, as in "scries" and "goaded". */
function getInflections(phrase: string): string[] {
  const [verb = '', ...otherWords] = phrase.split(' ');
  const stem = verb.replace(/([^aeiou])y$/, '$1ie');
  const thirdPerson = /(?:s|sh|ch)$/.test(stem) ? `${stem}es` : `${stem}s`;
  const past = stem.endsWith('e') ? `${stem}d` : `${stem}ed`;
  return [thirdPerson, past].map((form) => [form, ...otherWords].join(' '));
}

/** Returns the phrases that link from card text, sorted by phrase. */
export function createKeywordLinks(keywords: RefKeyword[]) {
  const links = keywords.flatMap(({ term, kind, ruleNumber }) => {
    const phrase = toLinkPhrase(term).replace(/!$/, '');
    if (kind === 'glossary' || UNLINKED_ACTIONS.has(phrase)) return [];
    const phrases = kind === 'action' ? [phrase, ...getInflections(phrase)] : [phrase];
    return phrases.map((form) => ({ phrase: form, ruleNumber }));
  });
  return links.sort((left, right) => compareStrings(left.phrase, right.phrase));
}
