import * as v from 'valibot';

import type { CardFace, RefRuling } from '@/reference/cards';

/** Layouts that are not cards. Every other layout is kept, so new layouts need no change here. */
const EXCLUDED_LAYOUTS = ['art_series', 'token', 'double_faced_token', 'emblem', 'front_card'];

const optionalText = v.nullish(v.string(), '');

const faceSchema = v.object({
  oracle_id: v.nullish(v.string()),
  name: v.pipe(v.string(), v.nonEmpty()),
  mana_cost: optionalText,
  type_line: optionalText,
  oracle_text: optionalText,
  colors: v.nullish(v.array(v.string())),
  power: optionalText,
  toughness: optionalText,
  loyalty: optionalText,
  defense: optionalText,
});

const cardSchema = v.object({
  ...faceSchema.entries,
  layout: v.string(),
  card_faces: v.nullish(v.array(faceSchema), []),
});

const rulingSchema = v.object({
  oracle_id: v.string(),
  published_at: v.pipe(v.string(), v.isoDate()),
  comment: v.string(),
});

export type ScryfallCard = v.InferInput<typeof cardSchema>;
export type ScryfallRuling = v.InferInput<typeof rulingSchema>;

export interface SourceCard {
  oracleId: string;
  faces: CardFace[];
}

export interface SourceRuling extends RefRuling {
  oracleId: string;
}

/** Parses JSON `text`. An error names the path of the first invalid value. */
export function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output {
  const { success, output, issues } = v.safeParse(schema, JSON.parse(text));
  if (success) return output;
  throw new Error(`${v.getDotPath(issues[0]) ?? 'value'}: ${issues[0].message}`);
}

function parseJsonLines<Item>(text: string, parseLine: (line: string) => Item[]): Item[] {
  const items = text.split(/\r\n|[\r\n]/).flatMap((line, lineIndex) => {
    try {
      return line.trim() === '' ? [] : parseLine(line);
    } catch (cause) {
      throw new Error(`line ${lineIndex + 1}`, { cause });
    }
  });
  if (items.length === 0) throw new Error('the file has no usable records');
  return items;
}

function cleanText(text: string): string {
  const lines = text.split(/[\r\n]+/).map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.filter(Boolean).join('\n');
}

function parseCard(line: string): SourceCard[] {
  const card = parseJson(cardSchema, line);
  if (EXCLUDED_LAYOUTS.includes(card.layout)) return [];
  const oracleId = card.oracle_id ?? card.card_faces[0]?.oracle_id;
  if (!oracleId) throw new Error(`card "${card.name}" has no oracle_id`);

  const faces = (card.card_faces.length > 0 ? card.card_faces : [card]).map((face) => ({
    name: face.name,
    manaCost: face.mana_cost,
    typeLine: face.type_line,
    text: cleanText(face.oracle_text),
    colors: (face.colors ?? card.colors ?? []).join(''),
    power: face.power,
    toughness: face.toughness,
    loyalty: face.loyalty,
    defense: face.defense,
  }));
  // A reversible card prints the same face on both sides.
  const distinctFaces = new Map(faces.map((face) => [JSON.stringify(face), face]));
  return [{ oracleId, faces: [...distinctFaces.values()] }];
}

function parseRuling(line: string): SourceRuling[] {
  const ruling = parseJson(rulingSchema, line);
  const comment = cleanText(ruling.comment);
  return comment ? [{ oracleId: ruling.oracle_id, publishedAt: ruling.published_at, comment }] : [];
}

/** Parses Scryfall's oracle cards from JSON Lines. */
export function parseCards(text: string): SourceCard[] {
  return parseJsonLines(text, parseCard);
}

/** Parses Scryfall's rulings from JSON Lines, without the blank ones. */
export function parseRulings(text: string): SourceRuling[] {
  return parseJsonLines(text, parseRuling);
}
