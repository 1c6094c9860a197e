import type { ScryfallCard } from '../../scripts/reference/parseScryfall';

type Face = Omit<ScryfallCard, 'layout' | 'card_faces'>;

/** `title` is "name | mana cost | type line", followed by " | power/toughness" on a creature. */
function createFace(title: string, text: string, fields: Partial<Face> = {}): Face {
  const [name = '', manaCost = '', typeLine, stats] = title.split('|').map((part) => part.trim());
  const [power, toughness] = stats?.split('/') ?? [];
  const colors = [...'WUBRG'].filter((color) => manaCost.includes(color));
  const printedFields = { name, mana_cost: manaCost, type_line: typeLine, oracle_text: text };
  return { ...printedFields, colors, power, toughness, ...fields };
}

/** The card's first name serves as its oracle ID. */
function createCard(...faceArguments: Parameters<typeof createFace>): ScryfallCard {
  const face = createFace(...faceArguments);
  return { ...face, oracle_id: face.name, layout: 'normal' };
}

function createMultiFaceCard(layout: string, faces: Face[]): ScryfallCard {
  const name = faces.map((face) => face.name).join(' // ');
  return { oracle_id: faces[0]?.name, name, layout, card_faces: faces };
}

/** Invented cards in Scryfall's format. */
export const SAMPLE_CARDS: ScryfallCard[] = [
  createCard(
    'Lightning Albatross | {1}{U}{R}{W} | Creature — Bird | 3/4',
    'Flying, vigilance, haste\n{T}: Scry 1, then this creature zaps a passing cloud.',
  ),
  createCard('Lightning Bottle | {R} | Instant', 'Uncork it. The loudest player takes 2 damage.'),
  createCard(
    'Lightning Ferret | {1}{R} | Creature — Weasel | 2/1',
    'Double strike\nWhenever you cast a spell before breakfast, this creature gains trample.',
  ),
  createCard(
    'Lightning Kettle | {2} | Artifact',
    '{T}, Pay {E}{E}: Add {R}{R} and pour each player a cup.\n{2}, {Q}: Scry 2.',
  ),
  createCard(
    'Lightning Picnic | {R/W}{R/W}{2/G} | Sorcery',
    'Creatures that brought a blanket gain first strike and haste.\nBasic landcycling {2}',
  ),
  createCard(
    'Bottled Lightning Bug | {G/P} | Creature — Insect | 1/1',
    'Flying\n{G/U/P}: This creature glows until the lid comes off.',
  ),
  createCard(
    'Éowulf’s Tea Party | {2}{W} | Enchantment',
    'When the scones run out, you become the monarch.',
  ),
  createCard(
    'Trample Inspector | {3}{G} | Creature — Elephant Advisor | 4/4',
    'Trample\nWhen Trample Inspector arrives, each opponent scries 1 and files a report.',
  ),
  createCard('Puddle Diplomat | {1}{U} | Creature — Frog Noble | 1/3', 'Islandwalk'),
  createCard('Moss-Covered Mailbox | {1}{G} | Creature — Wall | 0/5', 'Forestcycling {1}'),
  createCard('Ordinary Goose | {W} | Creature — Bird | 1/1', ''),
  createCard('Overdue Library Book | {X}{B}{B} | Sorcery', 'Target reader owes you X life.'),
  createCard('Sleepy Lighthouse | | Land', '{T}: Add {C}. At night, add {U} instead.'),
  createCard('Snowed-In Postman | {2}{S} | Snow Creature — Human | 2/3', 'Vigilance'),
  createCard('Colossal Paperweight | {12} | Artifact', 'Nothing on your desk has flying.'),
  createCard(
    'Marla, Tireless Baker | {2}{W}{B} | Legendary Planeswalker — Marla',
    '+1: Bake a loaf and gain 2 life.\n−3: Up to two hungry creatures gain double strike.',
    { loyalty: '4' },
  ),
  createCard(
    'Siege of the Sandcastle | {1}{U}{G} | Battle — Siege',
    'When the tide comes in, the Ring tempts you.',
    { defense: '5' },
  ),
  createMultiFaceCard('split', [
    createFace('Huff | {1}{R} | Instant', 'Target house of straw takes 3 damage.'),
    createFace('Puff | {2}{U} | Instant', 'Target house of sticks gains flying. Scry 1.'),
  ]),
  createMultiFaceCard('transform', [
    createFace('Timid Accountant | {1}{G} | Creature — Human Werewolf | 1/2', 'Daybound'),
    createFace('Moonlit Auditor | | Creature — Werewolf | 4/4', 'Trample\nNightbound', {
      colors: ['G'],
    }),
  ]),
  createMultiFaceCard('adventure', [
    createFace('Wandering Cobbler | {2}{W} | Creature — Gnome | 2/2', 'First strike'),
    createFace('Mend a Boot | {W} | Sorcery — Adventure', 'A barefoot creature gains haste.'),
  ]),
];
