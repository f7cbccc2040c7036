// A small card pool for development. Rules text is abridged, and the legalities
// are illustrative: only Scryfall knows today's.
const FORMATS =
  'standard pioneer modern legacy vintage pauper commander brawl historic timeless oathbreaker'.split(
    ' ',
  );
const STATUSES = {L: 'legal', '-': 'not_legal', B: 'banned', R: 'restricted'};

// One letter a format, in the order above | name | cost | type | text
const TABLE = `
LLLLLLLLLLL | Plains | | Basic Land — Plains | {T}: Add {W}.
LLLLLLLLLLL | Island | | Basic Land — Island | {T}: Add {U}.
LLLLLLLLLLL | Swamp | | Basic Land — Swamp | {T}: Add {B}.
LLLLLLLLLLL | Mountain | | Basic Land — Mountain | {T}: Add {R}.
LLLLLLLLLLL | Forest | | Basic Land — Forest | {T}: Add {G}.
-LLLLLLLLLL | Snow-Covered Forest | | Basic Snow Land — Forest | {T}: Add {G}.
LLLLL-LLLLL | Steam Vents | | Land — Island Mountain | Enters tapped unless you pay 2 life.
---LLLLLLLL | Command Tower | | Land | {T}: Add one mana in your commander's color identity.
LLLLLLLLLLL | Evolving Wilds | | Land | {T}, Sacrifice it: Fetch a basic land, tapped.
---BR-L---B | Sol Ring | {1} | Artifact | {T}: Add {C}{C}.
---LLLLLLLL | Arcane Signet | {2} | Artifact | {T}: Add one mana in your commander's color identity.
---BR-B---B | Black Lotus | {0} | Artifact | {T}, Sacrifice it: Add three mana of any one color.
---BR-B---B | Mana Crypt | {0} | Artifact | Each upkeep, lose a coin flip and take 3 damage. {T}: Add {C}{C}.
--BBL-L---L | Skullclamp | {1} | Artifact — Equipment | Equipped creature gets +1/-1. When it dies, draw two cards.
--LLL-L---L | Lightning Greaves | {2} | Artifact — Equipment | Equipped creature has haste and shroud. Equip {0}
--LLL-L---L | Aether Vial | {1} | Artifact | Gathers charge counters, and puts in creatures of that mana value.
--BLR-LLLLL | The One Ring | {4} | Legendary Artifact | Indestructible. {T}: Add a burden counter, then draw a card for each.
--LLLLLLBLL | Lightning Bolt | {R} | Instant | Deals 3 damage to any target.
LLLLL-LLLLL | Lightning Helix | {R}{W} | Instant | Deals 3 damage to any target and you gain 3 life.
LLLLLLLLLLL | Shock | {R} | Instant | Deals 2 damage to any target.
--LLLLLLBLL | Counterspell | {U}{U} | Instant | Counter target spell.
LLLLLLLLLLL | Negate | {1}{U} | Instant | Counter target noncreature spell.
LLLLLLLLLLL | Opt | {U} | Instant | Scry 1. Draw a card.
---LRLLLBLL | Brainstorm | {U} | Instant | Draw three cards, then put two back on top of your library.
---BR-B---B | Ancestral Recall | {U} | Instant | Target player draws three cards.
---LL-LLBLL | Swords to Plowshares | {W} | Instant | Exile target creature. Its controller gains life equal to its power.
---LLLLLBLB | Dark Ritual | {B} | Instant | Add {B}{B}{B}.
-LLLL-LLLLL | Thoughtseize | {B} | Sorcery | Target player discards a nonland card that you choose. You lose 2 life.
---BR-LBBRL | Demonic Tutor | {1}{B} | Sorcery | Search your library for a card and put it into your hand.
-LLLLLLLLLL | Cultivate | {2}{G} | Sorcery | Fetch two basic lands: one tapped, one to your hand.
-LLLL-LLLLL | Supreme Verdict | {1}{W}{W}{U} | Sorcery | Can't be countered. Destroy all creatures.
LLLLLLLLLLL | Llanowar Elves | {G} | Creature — Elf Druid | {T}: Add {G}.
-LLLLBLLLLL | Monastery Swiftspear | {R} | Creature — Human Monk | Haste, prowess
--LLL-BLLLB | Primeval Titan | {4}{G}{G} | Creature — Giant | Trample. When it enters or attacks, fetch two lands, tapped.
LLLLL-LLLLL | Muldrotha, the Gravetide | {3}{B}{G}{U} | Legendary Creature — Elemental Avatar | Each turn, play one permanent of each type from your graveyard.
---LL-L---L | Atraxa, Praetors' Voice | {G}{W}{U}{B} | Legendary Creature — Phyrexian Angel Horror | Flying, vigilance, deathtouch, lifelink. At your end step, proliferate.
-BBBL-LBBLL | Oko, Thief of Crowns | {1}{G}{U} | Legendary Planeswalker — Oko | Makes Food, and turns artifacts and creatures into Elk.
--LLLLL---L | Relentless Rats | {1}{B}{B} | Creature — Rat | A deck can have any number of cards named Relentless Rats.
-LLLLLLLLLL | Seven Dwarves | {1}{R} | Creature — Dwarf | A deck can have up to seven cards named Seven Dwarves.
--LLL-LLLLL | Nazgûl | {2}{B} | Creature — Wraith Knight | Deathtouch. A deck can have up to nine cards named Nazgûl.
-LLLLLLLLLL | Delver of Secrets // Insectile Aberration | {U} | Creature — Human Wizard // Creature — Human Insect | Transforms when you reveal an instant or sorcery at upkeep. // Flying
`;

// As on Scryfall, a double-faced card has its cost and text only on its faces.
function printedText(name, cost, type, text) {
  if (!name.includes(' // ')) return {mana_cost: cost, oracle_text: text};
  const side = (both, index) => both.split(' // ')[index] ?? '';
  return {
    card_faces: [0, 1].map(index => ({
      name: side(name, index),
      mana_cost: side(cost, index),
      type_line: side(type, index),
      oracle_text: side(text, index),
    })),
  };
}

function toCard(line, index) {
  const [statuses, name, cost, type, text] = line
    .split('|')
    .map(cell => cell.trim());
  return {
    object: 'card',
    id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
    name,
    type_line: type,
    ...printedText(name, cost, type, text),
    legalities: Object.fromEntries(
      FORMATS.map((format, at) => [format, STATUSES[statuses[at]]]),
    ),
  };
}

export const CARDS = TABLE.trim().split('\n').map(toCard);
