import type { ScryfallRuling } from '../../scripts/reference/parseScryfall';

const LOUDNESS_RULING = 'If two players are equally loud, you choose between them.';

const RULINGS: [oracleId: string, date: string, comment: string][] = [
  ['Lightning Albatross', '2025-02-07', 'You scry even when the sky holds no cloud to zap.'],
  [
    'Lightning Albatross',
    '2026-03-20',
    'It can attack and then pay {T} in the same turn, since it stays untapped. See rule 702.20a.',
  ],
  ['Lightning Ferret', '2024-11-08', 'Breakfast ends when the first player clears their plate.'],
  ['Lightning Ferret', '2024-11-08', 'With trample, each of its two hits can spill over.'],
  ['Lightning Kettle', '2025-06-06', 'A player may decline the cup. You add the mana anyway.'],
  ['Lightning Picnic', '2025-09-19', LOUDNESS_RULING],
  ['Huff', '2025-09-19', LOUDNESS_RULING],
  ['Timid Accountant', '2026-01-23', 'The audit continues after sunrise.'],
];

/** Invented rulings in Scryfall's format. */
export const SAMPLE_RULINGS: ScryfallRuling[] = RULINGS.map(([oracleId, date, comment]) => ({
  oracle_id: oracleId,
  published_at: date,
  comment,
}));
