import {useOpenLink} from '../hooks/useOpenLink';
import TextLink from './TextLink';

const SITE = 'https://boardgamegeek.com';

/** The credit that BoardGameGeek asks of every screen with its data. */
export default function PoweredByBgg({gameId}) {
  const openLink = useOpenLink();
  const open = () =>
    openLink(
      gameId ? `${SITE}/boardgame/${gameId}` : SITE,
      'No browser could open that.',
    );
  return <TextLink role="link" text="Powered by BGG" onPress={open} />;
}
