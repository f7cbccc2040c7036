import {seatsOf} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import {useState} from 'react';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import Sheet from '../../../components/Sheet';

function GuestsForm({event, onChoose}) {
  const mine = event.myRegistration;
  const [guests, setGuests] = useState(mine?.guests ?? 0);
  const most = Math.max(
    mine?.guests ?? 0,
    Math.min(event.maxGuests, event.playerLimit - 1),
  );
  const isGoing = mine?.status === 'going';
  const room =
    event.playerLimit - event.goingCount + (isGoing ? seatsOf(mine) : 0);
  const fits = seatsOf({guests}) <= room;
  const seats = countOf(seatsOf({guests}), 'seat');

  return (
    <>
      <ChoiceField
        label="Your party"
        options={Array.from({length: most + 1}, (_, value) => ({
          value,
          label: value === 0 ? 'Just me' : `Me and ${countOf(value, 'guest')}`,
        }))}
        value={guests}
        onChange={setGuests}
        error={isGoing && !fits && 'There are not enough free seats for that.'}
        hint={
          fits
            ? 'Each guest takes a seat and needs no account.'
            : `You move off the waitlist when there is room for ${guests > 0 ? 'your whole party' : 'you'}.`
        }
      />
      <Button
        needsServer
        title={mine ? 'Save guests' : `${fits ? 'Take' : 'Wait for'} ${seats}`}
        disabled={isGoing && !fits}
        onPress={() => onChoose(guests)}
      />
    </>
  );
}

export default function GuestsSheet({event, seat, visible, onClose}) {
  function choose(guests) {
    onClose();
    seat.register(guests);
  }
  return (
    <Sheet title="Bringing anyone?" {...{visible, onClose}}>
      <GuestsForm event={event} onChoose={choose} />
    </Sheet>
  );
}
