import {countOf} from '@tablemoot/rules/text';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import {gameSystemColors, tones} from '../../theme';
import {joinFacts} from '../../utils/wording';

/** A deck's summary. Given an `eventFormat`, it warns of a deck built for another. */
export default function DeckRow({deck, eventFormat, ...row}) {
  const isOtherFormat = Boolean(eventFormat) && eventFormat !== deck.format;
  const facts = [
    deck.owner?.displayName,
    isOtherFormat
      ? `Built for ${deck.format}, not ${eventFormat}`
      : deck.format,
    countOf(deck.mainCount, 'card'),
    deck.problemCount > 0 && countOf(deck.problemCount, 'problem'),
  ];
  return (
    <ListRow
      leading={
        isOtherFormat || deck.problemCount > 0 ? (
          <IconDisc icon={ExclamationTriangleIcon} tone={tones.warning} />
        ) : (
          <IconDisc icon={GAME_SYSTEM_ICONS.mtg} tone={gameSystemColors.mtg} />
        )
      }
      title={deck.name}
      subtitle={joinFacts(...facts)}
      {...row}
    />
  );
}
