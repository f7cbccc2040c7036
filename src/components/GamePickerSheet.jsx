import {LONGEST_GAME_SEARCH} from '@tablemoot/rules/games';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useGamesNamed} from '../hooks/useGamesNamed';
import {collectionQuery} from '../services/collection';
import Button from './Button';
import ChoiceField from './ChoiceField';
import Column from './Column';
import EmptyState from './EmptyState';
import GameRow from './GameRow';
import GameSearchResults from './GameSearchResults';
import {DieIcon} from './Glyphs';
import PoweredByBgg from './PoweredByBgg';
import QueryFallback from './QueryFallback';
import SearchPill from './SearchPill';
import Sheet from './Sheet';
import Text from './Text';

const MINE = {label: 'My collection', query: collectionQuery};
const DATABASE = {label: 'All games'};
// A sheet draws every row at once.
const MOST_ROWS = 30;

function Shelf({source, typed, onChoose, onSearchAll}) {
  const query = useQuery(source.query);
  const games = useGamesNamed(query.data?.items, typed);

  if (!query.data) return <QueryFallback query={query} />;
  if (games.length === 0) {
    return (
      <EmptyState
        icon={DieIcon}
        title={typed.trim() ? 'Not in this collection' : 'No games here yet'}>
        <Button title="Search all games" onPress={onSearchAll} />
      </EmptyState>
    );
  }
  return (
    <Column gap="sm">
      {games.slice(0, MOST_ROWS).map(game => (
        <GameRow key={game.id} game={game} onPress={() => onChoose(game)} />
      ))}
      {games.length > MOST_ROWS && (
        <Text variant="small" tone="quiet" align="center">
          Showing {MOST_ROWS} of {games.length}. Type a title to find the rest.
        </Text>
      )}
    </Column>
  );
}

function Picker({sources, onChoose}) {
  const [typed, setTyped] = useState('');
  const [chosenLabel, setChosenLabel] = useState(MINE.label);
  const source = sources.find(({label}) => label === chosenLabel) ?? MINE;

  return (
    <>
      <SearchPill
        label="Search games"
        value={typed}
        onChange={setTyped}
        maxLength={LONGEST_GAME_SEARCH}
      />
      <ChoiceField
        options={sources.map(({label}) => ({value: label, label}))}
        value={source.label}
        onChange={setChosenLabel}
      />
      {source === DATABASE ? (
        <GameSearchResults
          typed={typed}
          renderGame={game => (
            <GameRow withYear game={game} onPress={() => onChoose(game)} />
          )}
        />
      ) : (
        <Shelf
          {...{source, typed, onChoose}}
          onSearchAll={() => setChosenLabel(DATABASE.label)}
        />
      )}
      <PoweredByBgg />
    </>
  );
}

/**
 * Picks one game from my collection or BoardGameGeek, then closes. Each of
 * `extraSources` is `{label, query}`: the options of a query that gives `{items}`.
 */
export default function GamePickerSheet({
  onChoose,
  extraSources = [],
  ...sheet
}) {
  function choose(game) {
    // A second tap can land while the sheet slides away.
    if (!sheet.visible) return;
    onChoose(game);
    sheet.onClose();
  }
  return (
    <Sheet tall title="Choose a game" {...sheet}>
      <Picker sources={[MINE, ...extraSources, DATABASE]} onChoose={choose} />
    </Sheet>
  );
}
