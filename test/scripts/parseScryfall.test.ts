import { toJsonLines } from '../../dev/reference/sampleDataset';
import { formatError } from '../../scripts/reference/buildDataset';
import { parseCards, parseRulings } from '../../scripts/reference/parseScryfall';

const GOOSE = { oracle_id: 'goose', name: 'Goose', layout: 'normal' };
const RULING = { oracle_id: 'goose', published_at: '2026-01-02', comment: 'It honks.' };

const parseCardRecords = (...records: object[]) => parseCards(toJsonLines(records));
const parseRulingRecords = (...records: object[]) => parseRulings(toJsonLines(records));

function getErrorMessage(operation: () => unknown): string | null {
  try {
    operation();
    return null;
  } catch (error) {
    return formatError(error);
  }
}

test.each(['art_series', 'token', 'double_faced_token', 'emblem', 'front_card'])(
  'the layout %s is left out, even with the name of a card',
  (layout) => {
    const cards = parseCardRecords({ ...GOOSE, oracle_id: 'other', layout }, GOOSE);

    expect(cards.map((card) => card.oracleId)).toEqual(['goose']);
  },
);

test.each([
  ['an unknown layout', { layout: 'origami' }],
  ['a digital printing', { games: ['mtgo'], digital: true, set_type: 'alchemy' }],
  ['null values', { mana_cost: null, colors: null }],
])('a card with %s is kept', (_, fields) => {
  expect(parseCardRecords({ ...GOOSE, ...fields })).toHaveLength(1);
});

test('cards that share a name are all kept', () => {
  expect(parseCardRecords(GOOSE, { ...GOOSE, oracle_id: 'other' })).toHaveLength(2);
});

test.each([2, 3, 5])('a card keeps the text of its %i faces', (faceCount) => {
  const texts = Array.from({ length: faceCount }, (_, index) => `Text ${index}`);
  const faces = texts.map((text) => ({ name: 'Face', oracle_text: text }));

  const [card] = parseCardRecords({ ...GOOSE, card_faces: faces });

  expect(card?.faces.map((face) => face.text)).toEqual(texts);
});

test('a face has its own cost and colors, or else the colors of the card', () => {
  const faces = [{ name: 'Front', mana_cost: '{U}', colors: ['U'] }, { name: 'Back' }];

  const [card] = parseCardRecords({ ...GOOSE, colors: ['G', 'U'], card_faces: faces });

  expect(card?.faces).toMatchObject([{ manaCost: '{U}', colors: 'U' }, { colors: 'GU' }]);
});

test('a reversible card has one face, which supplies its oracle ID and type line', () => {
  const face = { oracle_id: 'goose', name: 'Goose', type_line: 'Creature' };

  expect(
    parseCardRecords({
      name: 'Goose // Goose',
      layout: 'reversible_card',
      card_faces: [face, face],
    }),
  ).toMatchObject([{ oracleId: 'goose', faces: [{ typeLine: 'Creature' }] }]);
});

test.each(['\n', '\r\n', '\r', '\n\n'])('the line end %j separates records', (lineEnd) => {
  expect(parseCards([GOOSE, GOOSE].map((card) => JSON.stringify(card)).join(lineEnd))).toHaveLength(
    2,
  );
});

test('an invalid record is an error that names its line and field', () => {
  const message = getErrorMessage(() => parseCardRecords(GOOSE, { ...GOOSE, name: 7 }));

  expect(message).toMatch(/^line 2: name: /);
});

test('a file without records is an error', () => {
  expect(() => parseRulings('\n')).toThrow('no usable records');
});

test('a blank ruling is left out', () => {
  expect(parseRulingRecords(RULING, { ...RULING, comment: ' \u00a0' })).toHaveLength(1);
});

test('a no-break space in a ruling becomes a space', () => {
  expect(parseRulingRecords({ ...RULING, comment: 'It\u00a0honks. ' })[0]?.comment).toBe(
    'It honks.',
  );
});

test('a ruling by Scryfall is kept', () => {
  expect(parseRulingRecords({ ...RULING, source: 'scryfall' })).toHaveLength(1);
});
