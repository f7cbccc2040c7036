import {useQuery} from '@tanstack/react-query';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {DieIcon} from '../../components/Glyphs';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useAccount} from '../../hooks/useAccount';
import {collectionQuery} from '../../services/collection';
import GameDraw from './GameDraw';

const SCREEN = {surface: 'navy', title: 'Random game'};

export default function RandomGame({navigation}) {
  const account = useAccount();
  const isSignedIn = Boolean(account?.displayName);
  const query = useQuery({...collectionQuery, enabled: isSignedIn});
  const games = query.data?.items;

  if (games?.length > 0)
    return <GameDraw worksOffline games={games} {...SCREEN} />;

  // Someone halfway through signing up has that step waiting underneath.
  const signIn = () =>
    account ? navigation.popToTop() : navigation.navigate('EnterEmail');

  return (
    <Screen {...SCREEN}>
      <ScrollBody>
        {!isSignedIn && (
          <EmptyState
            icon={DieIcon}
            title="Draw from your own shelf"
            message="Sign in and add the games you own. After that, this works offline too.">
            <Button title="Sign in" onPress={signIn} />
          </EmptyState>
        )}
        {isSignedIn && !games && <QueryFallback query={query} />}
        {games && (
          <EmptyState
            icon={DieIcon}
            title="Nothing to draw from"
            message="Add the games you own, and this picks one that fits your table.">
            <Button
              needsServer
              title="Add a game"
              onPress={() => navigation.navigate('AddGame')}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
