import {LONGEST_GAME_SEARCH} from '@tablemoot/rules/games';
import GameSearchResults from '../../components/GameSearchResults';
import PoweredByBgg from '../../components/PoweredByBgg';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SearchPill from '../../components/SearchPill';

/** A whole screen for searching BoardGameGeek. `children` sit above the results. */
export default function GameSearchScreen({
  typed,
  onType,
  renderGame,
  children,
  ...screen
}) {
  return (
    <Screen
      headerContent={
        <SearchPill
          autoFocus
          label="Search by title"
          value={typed}
          onChange={onType}
          maxLength={LONGEST_GAME_SEARCH}
        />
      }
      {...screen}>
      <ScrollBody>
        {children}
        <GameSearchResults typed={typed} renderGame={renderGame} />
        <PoweredByBgg />
      </ScrollBody>
    </Screen>
  );
}
