import type { Range } from './dataset';
import type { Link } from './ruleLinks';
import { parseSymbol, type CardSymbol } from './symbols';

/** A run of text. It is a link if it has `ruleNumber`, and is drawn as `symbol` if it has one. */
export interface Segment {
  text: string;
  ruleNumber?: string;
  symbol?: CardSymbol;
}

/** Splits `text` at the bounds of the sorted, disjoint `ranges`. Empty parts are left out. */
export function splitAtRanges<Item extends Range>(text: string, ranges: Item[]) {
  const parts: { text: string; range?: Item }[] = [];
  let offset = 0;
  for (const range of ranges) {
    parts.push({ text: text.slice(offset, range.start) });
    parts.push({ text: text.slice(range.start, range.end), range });
    offset = range.end;
  }
  parts.push({ text: text.slice(offset) });
  return parts.filter((part) => part.text !== '');
}

/** Splits `text` into plain text, symbols and `links`. An unknown symbol stays text. */
export function splitSegments(text: string, links: Link[] = []): Segment[] {
  return splitAtRanges(text, links).flatMap((part): Segment[] => {
    if (part.range) return [{ text: part.text, ruleNumber: part.range.ruleNumber }];
    const pieces = part.text.split(/(\{[^{}]+\})/).filter((piece) => piece !== '');
    return pieces.map((piece) => {
      const symbol = /^\{.+\}$/.test(piece) ? parseSymbol(piece.slice(1, -1)) : null;
      return symbol ? { text: piece, symbol } : { text: piece };
    });
  });
}

/** Returns `text` with its symbols in words, for screen readers. */
export function describeSymbols(text: string): string {
  return splitSegments(text)
    .map((segment) => (segment.symbol ? ` ${segment.symbol.label} ` : segment.text))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}
