export const MANA_COLORS = ['W', 'U', 'B', 'R', 'G'] as const;

export type ManaColor = (typeof MANA_COLORS)[number];

const PART_NAMES = new Map(
  Object.entries({
    W: 'white',
    U: 'blue',
    B: 'black',
    R: 'red',
    G: 'green',
    C: 'colorless',
    S: 'snow',
    X: 'X',
    Y: 'Y',
    Z: 'Z',
    L: 'legendary',
    '½': 'half',
    '∞': 'infinite',
    H: 'Phyrexian',
  }),
);

const NON_MANA_LABELS = new Map(
  Object.entries({
    T: 'tap',
    Q: 'untap',
    E: 'energy',
    P: 'pawprint',
    A: 'acorn',
    D: 'land drop',
    TK: 'ticket',
    PW: 'planeswalker',
    CHAOS: 'chaos',
  }),
);

export interface CardSymbol {
  /** One code, such as "R", "12" or "T", or the two halves of a hybrid symbol. */
  parts: string[];
  isPhyrexian: boolean;
  /** The symbol in words, for screen readers. */
  label: string;
}

function getPartName(part: string): string | undefined {
  return /^\d+$/.test(part) ? `${part} generic` : PART_NAMES.get(part);
}

/** Parses the text between the braces of a symbol. Returns null if `code` is unknown. */
export function parseSymbol(code: string): CardSymbol | null {
  const nonManaLabel = NON_MANA_LABELS.get(code);
  if (nonManaLabel) return { parts: [code], isPhyrexian: false, label: nonManaLabel };

  const isPhyrexian = code.endsWith('/P');
  const parts = code.replace(/\/P$/, '').split('/');
  const names = parts.map(getPartName);
  if (parts.length > 2 || names.includes(undefined)) return null;
  const label = `${isPhyrexian ? 'Phyrexian ' : ''}${names.join(' or ')} mana`;
  return { parts, isPhyrexian, label };
}
