import {describeLocation} from '@tablemoot/rules/placeWording';
import ShareSheet from '../../components/ShareSheet';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {useVenueTime} from '../../hooks/useVenueTime';
import {renewInviteCode} from '../../services/events';
import {useEventAction} from './useEventAction';

// A message gets forwarded, so it names a home by its town alone.
const placeInMessage = location =>
  describeLocation({...location, exact: location.kind === 'venue'});

export default function ShareEventSheet({event, invite, visible, onClose}) {
  const {serverUrl} = useServices();
  const venueTime = useVenueTime();
  const renew = useEventAction(event, renewInviteCode, () =>
    showToast('The old link no longer works'),
  );
  const isPrivate = event.visibility === 'private';
  const code = isPrivate && (event.inviteCode ?? invite);
  const privateNote = code
    ? 'Anyone with this link can see the event and take a seat.'
    : "This link opens only for the event's players and group. The host has the invite link.";

  return (
    <ShareSheet
      {...{visible, onClose}}
      title="Share this event"
      url={`${serverUrl}/e/${event.id}${code ? `?invite=${code}` : ''}`}
      text={[
        event.title,
        venueTime.start(event),
        placeInMessage(event.location),
      ].join('\n')}
      note={isPrivate && privateNote}
      onRegenerate={
        isPrivate && event.isHost && event.status === 'scheduled'
          ? renew.run
          : undefined
      }
    />
  );
}
