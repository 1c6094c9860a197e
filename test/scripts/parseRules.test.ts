import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import { parseRules } from '../../scripts/reference/parseRules';

function createText({ rules = '100.1. A rule.', glossary = 'Term\nA definition.' }): string {
  const contents = 'Contents\n\n1. Basics\n100. General\n\nGlossary\n\nCredits';
  const header = `Rules\n\nThese rules are effective as of May 4, 2031.\n\n${contents}`;
  return `${header}\n\n${rules}\n\nGlossary\n\n${glossary}\n\nCredits\n\n200.1. Not a rule.`;
}

const parseRuleLines = (rules: string) => parseRules(createText({ rules })).rules;
const parseGlossary = (glossary: string) => parseRules(createText({ glossary })).glossary;

test('the effective date comes from the text', () => {
  expect(parseRules(createText({})).effectiveDate).toBe('2031-05-04');
});

test('text without an effective date is an error', () => {
  expect(() => parseRules('<html>Not found</html>')).toThrow('effective as of');
});

test('the contents list and the credits yield no rules', () => {
  expect(parseRules(createText({})).rules).toEqual([{ number: '100.1', text: 'A rule.' }]);
});

test.each<[string, (text: string) => string]>([
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['CRLF line ends', (text) => text.replace(/\n/g, '\r\n')],
  ['CR line ends', (text) => text.replace(/\n/g, '\r')],
  ['mixed line ends', (text) => text.replace(/\n\n/g, '\r\n\r').replace(/\n7/g, '\r7')],
  ['a space on blank lines', (text) => text.replace(/\n\n/g, '\n \n')],
  ['a no-break space on blank lines', (text) => text.replace(/\n\n/g, '\n\u00a0\n')],
  ['U+2028 inside entries', (text) => text.replace(/\n(Example|2\. )/g, '\u2028$1')],
])('an edition with %s gives the same result', (_, convertText) => {
  expect(parseRules(convertText(SAMPLE_RULES))).toEqual(parseRules(SAMPLE_RULES));
});

test.each([
  ['100.1. Text.', '100.1'],
  ['100.1a Text.', '100.1a'],
  ['704.5aa Text.', '704.5aa'],
  ['119.1d. Text.', '119.1d'],
  ['606.5 Text.', '606.5'],
  ['100.2.Text.', '100.2'],
  ['100.2bText.', '100.2b'],
  ['100.12\u00a0Text.', '100.12'],
])('"%s" is rule %s', (line, number) => {
  expect(parseRuleLines(line)).toEqual([{ number, text: 'Text.' }]);
});

test('chapters and sections are kept as headings', () => {
  expect(parseRuleLines('8. Groups\n\n808. Cats vs. Dogs')).toEqual([
    { number: '8', text: 'Groups' },
    { number: '808', text: 'Cats vs. Dogs' },
  ]);
});

test('examples and indented paragraphs belong to the rule above', () => {
  const [rule] = parseRuleLines('100.1a First.\n     Second.\nExample: Third.\n\n100.1b Next.');

  expect(rule?.text).toBe('First.\nSecond.\nExample: Third.');
});

test('curly quotes are kept', () => {
  expect(parseRuleLines('100.1. It’s “odd.”')[0]?.text).toBe('It’s “odd.”');
});

test('the numbered senses of a glossary entry stay in its definition', () => {
  expect(parseGlossary('Bat\n1. An animal.\n2. A club.\n\nCat\nA pet.')).toEqual([
    { term: 'Bat', definition: '1. An animal.\n2. A club.' },
    { term: 'Cat', definition: 'A pet.' },
  ]);
});

test('a blank line inside a glossary entry does not start a new term', () => {
  expect(parseGlossary('Bat\n\n1. An animal.\n\n2. A club.')).toEqual([
    { term: 'Bat', definition: '1. An animal.\n2. A club.' },
  ]);
});

test('text that ends inside the glossary is an error', () => {
  expect(() => parseRules(SAMPLE_RULES.replace(/Table Talk[^]*/, ''))).toThrow('truncated');
});
