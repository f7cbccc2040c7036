import {useNavigation} from '@react-navigation/native';
import {countOf} from '@tablemoot/rules/text';
import {useEffect, useRef} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import GameRow from '../../components/GameRow';
import PoweredByBgg from '../../components/PoweredByBgg';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useGamesNamed} from '../../hooks/useGamesNamed';

/** A collection's games, narrowed by what is `typed`. `tools` sit above the whole list. */
export default function GameShelf({query, typed, tools, empty, noMatchAction}) {
  const navigation = useNavigation();
  const list = useRef(null);
  const all = query.data?.items;
  const games = useGamesNamed(all, typed);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [typed]);

  const header = games.length > 0 && (
    <Column gap="sm">
      {games === all && tools}
      <Row spread wrap>
        <Text role="heading" variant="heading">
          {games !== all && `${games.length} of `}
          {countOf(all.length, 'game')}
        </Text>
        <PoweredByBgg />
      </Row>
    </Column>
  );
  const noMatch = (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="Not in this collection"
      message="Check the spelling, or try fewer words.">
      {noMatchAction}
    </EmptyState>
  );

  return (
    <QueryList
      ref={list}
      query={query}
      items={games}
      header={header}
      empty={all?.length > 0 ? noMatch : empty}
      renderItem={game => (
        <GameRow
          game={game}
          onPress={() => navigation.navigate('Game', {id: game.id})}
        />
      )}
    />
  );
}
