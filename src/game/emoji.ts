import { graphemeSegments } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { MAX_EMOJI_LENGTH } from './limits';

const emojiSchema = v.pipe(v.string(), v.maxLength(MAX_EMOJI_LENGTH), v.emoji());

/** Returns the last emoji in `text`, with flags and joined sequences whole, or null. */
export function findLastEmoji(text: string): string | null {
  const graphemes = Array.from(graphemeSegments(text), ({ segment }) => segment);
  return graphemes.reverse().find((grapheme) => v.is(emojiSchema, grapheme)) ?? null;
}
