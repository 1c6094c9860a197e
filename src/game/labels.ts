import { MAX_LABEL_LENGTH } from './limits';

/** Collapses white space and control characters, and cuts to the limit between code points. */
export function normalizeLabel(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim()
    .normalize('NFC')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function getDefaultSeatName(seatIndex: number): string {
  return `Player ${seatIndex + 1}`;
}

export function normalizeSeatName(name: string, seatIndex: number): string {
  return normalizeLabel(name) || getDefaultSeatName(seatIndex);
}

/** Returns the text of a name field: empty for the default name, which is the placeholder. */
export function getEditableSeatName(name: string, seatIndex: number): string {
  return name === getDefaultSeatName(seatIndex) ? '' : name;
}
