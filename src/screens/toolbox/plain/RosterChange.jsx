import {useSelector} from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {findPlayer, isToken} from '../../../store/toolbox/player';
import {selectPlaying} from '../../../store/toolbox/roster';

/** Offers to bring a game in line with the roster. Those who stay keep their order. */
export default function RosterChange({players, onAdopt}) {
  const playing = useSelector(selectPlaying);
  const staying = players.filter(({id}) => findPlayer(playing, id));
  const joining = playing.filter(({id}) => !findPlayer(players, id));
  const isSame = staying.length === players.length && joining.length === 0;
  if (isSame || players.some(isToken)) return null;
  return (
    <Banner text="The roster has changed since this game began.">
      <Button
        title="Use it"
        onPress={() => onAdopt([...staying, ...joining])}
      />
    </Banner>
  );
}
