import { findCitations, findRuleLinks } from '@/reference/ruleLinks';
import { findRulePage, findTopic } from '@/reference/rules';
import { findTableRules } from '@/reference/tableRules';

import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import { createTestDataset, sampleDataset } from '../support/referenceData';

function getDescendantNumbers(number: string) {
  return findRulePage(sampleDataset, number)?.descendants.map((rule) => rule.number);
}

describe('pages', () => {
  test('702.19 has its subrules and not 702.190', () => {
    const rulesText = SAMPLE_RULES.replace(/702\.20\.[^]*(?=702\.190\.)/, '');

    const page = findRulePage(createTestDataset({ rulesText }), '702.19');

    expect(page?.descendants.map((rule) => rule.number)).toEqual(['702.19a', '702.19b', '702.19c']);
  });

  test('a subrule is on the page of its parent', () => {
    expect(findRulePage(sampleDataset, '702.19b')?.rule.number).toBe('702.19');
  });

  test('a section has its rules and their subrules', () => {
    expect(getDescendantNumbers('704')).toEqual(['704.5', '704.5a', '704.5c']);
  });

  test('a section omits the subrules of titled rules', () => {
    expect(getDescendantNumbers('701')).toEqual(['701.1', '701.5', '701.18', '701.22', '701.54']);
  });

  test('a chapter has its sections', () => {
    expect(getDescendantNumbers('7')).toEqual(['701', '702', '704', '726', '727', '732']);
  });

  test('an unknown number has no page', () => {
    expect(findRulePage(sampleDataset, '999.9')).toBeNull();
  });

  test('the topic of a rule is the nearest title above it', () => {
    expect(findTopic(sampleDataset, '704.5c')).toBe('State-Based Actions');
  });
});

describe('citations', () => {
  test.each([
    ['See rule 702.19.', ['702.19']],
    ['As in 704.5aa, but slower.', ['704.5aa']],
    ['See rules 601.2b–d.', ['601.2b']],
    ['See rules 701, 702, and 704.', ['701', '702', '704']],
    ['Compare 726, “The Monarch.”', ['726']],
    ['See section 7, “More Rules.”', ['7']],
    ['A stack of 100 cards from 2019.', []],
  ])('%j cites %j', (text, expectedNumbers) => {
    expect(findCitations(text).map((link) => link.ruleNumber)).toEqual(expectedNumbers);
  });

  test('a rule that the edition lacks is not a link', () => {
    expect(findRuleLinks(['702.19'], 'See 310.99 and 702.19.')).toEqual([
      { start: 15, end: 21, ruleNumber: '702.19' },
    ]);
  });
});

describe('table rules', () => {
  test('all six topics are resolved', () => {
    expect(findTableRules(sampleDataset)).toEqual([
      { topic: 'commanderDamage', ruleNumber: '903.10a' },
      { topic: 'poison', ruleNumber: '704.5c' },
      { topic: 'monarch', ruleNumber: '726' },
      { topic: 'initiative', ruleNumber: '727' },
      { topic: 'ring', ruleNumber: '701.54' },
      { topic: 'dayNight', ruleNumber: '732' },
    ]);
  });

  test('a topic follows its rule to a new number', () => {
    const dataset = createTestDataset({ rulesText: SAMPLE_RULES.replace(/726/g, '725') });

    expect(findTableRules(dataset)).toContainEqual({ topic: 'monarch', ruleNumber: '725' });
  });

  test('a topic that the edition lacks is left out', () => {
    const rulesText = SAMPLE_RULES.replace('727. The Initiative', '727. The Lead');

    expect(findTableRules(createTestDataset({ rulesText }))).toHaveLength(5);
  });
});
