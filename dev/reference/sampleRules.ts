/** Paraphrased rules in the layout of Wizards' text file. They are not the official wording. */
export const SAMPLE_RULES = `Sample Rules

These rules are effective as of March 1, 2026.

Contents

1. Basics
122. Counters
7. More Rules
701. Keyword Actions
702. Keyword Abilities

Glossary

Credits

1. Basics
122. Counters
122.1. Small markers keep track of changes to players and cards.
122.1b A keyword counter lends its keyword, which is flying, haste or trample.

7. More Rules
701. Keyword Actions
701.1. Some verbs on cards have a fixed meaning. This section lists them.
701.5. Cast
701.5a Announce the spell, pay for it and wait for answers.
701.18. Play
701.18a Put down a land, or cast a spell. See rule 701.5, “Cast.”
701.22. Scry
701.22a Peek at your next few draws, then bury the ones you dislike under your deck.
701.54. The Ring Tempts You
701.54a Pick one of your creatures to carry the Ring, and the Ring gains its next power.

702. Keyword Abilities
702.1. A keyword is one word that stands for a longer ability.
702.4. Double Strike
702.4a The creature hits twice: once early (see rule 702.7) and once with everyone else.
702.7. First Strike
702.7a The creature hits before the creatures that lack this ability.
702.9. Flying
702.9a Creatures on the ground can’t stand in its way.
702.10. Haste
702.10a The creature may attack and pay {T} on the turn it arrives.
702.14. Landwalk
702.14a The creature slips past any player who has the named kind of land.
702.19. Trample
702.19a Damage that the blockers can’t soak up spills over to the player behind them.
702.19b The attacker first gives each blocker enough damage to finish it. With double strike, do this for both hits. See rule 702.4a.
Example: A 5/5 elephant is blocked by a 1/1 goose. The goose takes 1 and its owner takes 4.
702.19c Damage that spills over from a commander still counts for rule 903.10a.
702.20. Vigilance
702.20a The creature stays upright when it attacks.
702.29. Cycling
702.29a Pay the cost and throw the card away to get a fresh one, or a card of the named type.
702.145. Daybound and Nightbound
702.145a The card turns over at dusk and at dawn. See rule 732, “Day and Night.”
702.190. Tiptoe
702.190a The creature makes no noise on the stairs.

704. State-Based Actions
704.5. The game keeps an eye on these conditions.
704.5a Anyone whose life has run out is out.
704.5c Anyone who has collected ten poison counters is out.

726. The Monarch
726.1. One player at a time wears the crown and draws an extra card each turn.
726.2. Hit that player in combat and the crown is yours.

727. The Initiative
727.1. One player at a time leads the way into the dungeon. It changes hands as in rule 726.2.

732. Day and Night
732.1. A turn without spells brings the night, and a turn with two brings back the day.

9. Formats
903. Commander
903.10. This format has one more way to lose.
903.10a Taking 21 or more in combat from one commander puts a player out. See rule 704.

Glossary

Basic Landcycling
See Cycling.

Cycling
Trades a card for another. See rule 702.29, “Cycling.”

Flying
Keeps a creature out of most blockers’ way. See rule 702.9, “Flying.”

Monarch
The player who wears the crown. See rule 726, “The Monarch.”

Poison Counter
1. A marker that a player collects.
2. A slow way to lose. See rule 704.5c.

Table Talk
Advice from an opponent, usually bad.

Trample
Lets spare combat damage reach the player. See rule 702.19, “Trample.”

Credits

Written for Tallyheart’s development builds and tests.
`;
