import { getRun, type Dataset } from './dataset';
import { decodeWords } from './wordCodes';

export const FACE_SEPARATOR = ' // ';

/** A value that the face lacks is an empty string. `colors` holds letters of "WUBRG". */
export type CardFace = Record<keyof Dataset['faces'], string>;

export interface RefCard {
  oracleId: string;
  name: string;
  faces: CardFace[];
}

export interface RefRuling {
  /** YYYY-MM-DD. */
  publishedAt: string;
  comment: string;
}

export function getCardName(faces: CardFace[]): string {
  return faces.map((face) => face.name).join(FACE_SEPARATOR);
}

export function getCard({ cards, faces, dictionary }: Dataset, cardIndex: number): RefCard {
  const { start, end } = getRun(cards.faceEnd, { start: cardIndex, end: cardIndex + 1 });
  const cardFaces = faces.name.slice(start, end).map((name, offset) => {
    const getValue = (column: string[]) => column[start + offset] ?? '';
    return {
      name,
      manaCost: getValue(faces.manaCost),
      typeLine: decodeWords(dictionary, getValue(faces.typeLine)),
      text: decodeWords(dictionary, getValue(faces.text)),
      colors: getValue(faces.colors),
      power: getValue(faces.power),
      toughness: getValue(faces.toughness),
      loyalty: getValue(faces.loyalty),
      defense: getValue(faces.defense),
    };
  });
  const oracleId = cards.oracleId[cardIndex] ?? '';
  return { oracleId, name: getCardName(cardFaces), faces: cardFaces };
}

/** Returns the card's rulings, oldest first. */
export function getRulings(dataset: Dataset, cardIndex: number): RefRuling[] {
  const { cards, rulings, rulingDates, rulingTexts, dictionary } = dataset;
  const { start, end } = getRun(cards.rulingEnd, { start: cardIndex, end: cardIndex + 1 });
  return rulings.textIndex.slice(start, end).map((textIndex, offset) => ({
    publishedAt: rulingDates[rulings.dateIndex[start + offset] ?? 0] ?? '',
    comment: decodeWords(dictionary, rulingTexts[textIndex] ?? ''),
  }));
}
