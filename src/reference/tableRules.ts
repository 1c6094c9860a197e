import type { Dataset } from './dataset';

/** Rule numbers move between editions, so a rule is located by a title and a phrase below it. */
const LOCATORS = [
  { topic: 'commanderDamage', title: 'Commander', phrase: '21 or more' },
  { topic: 'poison', title: 'State-Based Actions', phrase: 'poison counters' },
  { topic: 'monarch', title: 'The Monarch' },
  { topic: 'initiative', title: 'The Initiative' },
  { topic: 'ring', title: 'The Ring Tempts You' },
  { topic: 'dayNight', title: 'Day and Night' },
] as const;

type Locator = (typeof LOCATORS)[number];

export type TableTopic = Locator['topic'];

function findRuleNumber({ rules }: Dataset, locator: Locator): string | undefined {
  const titleNumber = rules.number[rules.text.indexOf(locator.title)];
  if (!titleNumber || !('phrase' in locator)) return titleNumber;
  const prefix = `${titleNumber}.`;
  const ruleNumber = rules.number.find(
    (number, index) => number.startsWith(prefix) && rules.text[index]?.includes(locator.phrase),
  );
  return ruleNumber ?? titleNumber;
}

/** Returns the rules for what the table tracks. A topic that the edition lacks is left out. */
export function findTableRules(dataset: Dataset): { topic: TableTopic; ruleNumber: string }[] {
  return LOCATORS.flatMap((locator) => {
    const ruleNumber = findRuleNumber(dataset, locator);
    return ruleNumber ? [{ topic: locator.topic, ruleNumber }] : [];
  });
}
