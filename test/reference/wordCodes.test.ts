import * as fc from 'fast-check';

import { decodeWords, encodeWordIndex } from '@/reference/wordCodes';

import { createDictionary } from '../../scripts/reference/createDictionary';

test('codes of one to four characters decode to their words', () => {
  const dictionary = Array.from({ length: 60_000 }, (_, index) => `word${index}`);

  const codes = dictionary.map((_, index) => encodeWordIndex(index));

  expect(new Set(codes.map((code) => code.length))).toEqual(new Set([1, 2, 3, 4]));
  expect(decodeWords(dictionary, codes.join('')).split(' ')).toEqual(dictionary);
});

test('any text survives encoding', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(' ', '\n', 'a', '“', '🙂') });

  fc.assert(
    fc.property(fc.array(textArbitrary), (texts) => {
      const { dictionary, encodeText } = createDictionary(texts);
      expect(texts.map((text) => decodeWords(dictionary, encodeText(text)))).toEqual(texts);
    }),
  );
});

test('the most frequent word comes first in the dictionary', () => {
  expect(createDictionary(['duck goose', 'goose']).dictionary).toEqual(['goose', 'duck']);
});
