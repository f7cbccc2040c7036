import {
  bringItemSchema,
  cancellationSchema,
  walkInSchema,
} from '@tablemoot/rules/events';
import {addBringItem, addWalkIn, cancelEvent} from '../../../services/events';
import ItemSheet from '../bring/ItemSheet';
import PartySheet from '../roster/PartySheet';
import SeatingSheet from '../tables/SeatingSheet';
import TableSheet from '../tables/TableSheet';
import PromptSheet from './PromptSheet';

const PROMPTS = {
  walkIn: {
    title: 'Add a player',
    message:
      'For someone without an account. They take a seat but get no notices, so pass on any change yourself.',
    field: {label: 'Name', autoFocus: true, autoCapitalize: 'words'},
    button: {title: 'Add player'},
    done: 'Player added',
    schema: walkInSchema,
    send: addWalkIn,
  },
  newItem: {
    title: 'What is needed?',
    message: 'Players who are going can each claim what they will bring.',
    field: {
      label: 'Item',
      placeholder: 'Snacks, a spare chair',
      autoFocus: true,
    },
    button: {title: 'Add item'},
    done: 'Added to the bring list',
    staysOpen: true,
    schema: bringItemSchema,
    send: addBringItem,
  },
  cancel: {
    title: 'Cancel this event?',
    message:
      'Everyone who is going or waiting is told, in the app and by email. This cannot be undone.',
    field: {
      label: 'Reason',
      hint: 'Optional. Whoever can see the event can read it.',
      multiline: true,
    },
    button: {title: 'Cancel and tell players', variant: 'danger'},
    done: 'Event cancelled',
    schema: cancellationSchema,
    send: cancelEvent,
  },
};

export default function HostSheets({event, sheets}) {
  return (
    <>
      {Object.entries(PROMPTS).map(([name, prompt]) => (
        <PromptSheet
          key={name}
          event={event}
          {...prompt}
          {...sheets.propsOf(name)}
        />
      ))}
      <PartySheet {...{event, sheets}} />
      <TableSheet event={event} {...sheets.propsOf('table')} />
      <SeatingSheet event={event} {...sheets.propsOf('seating')} />
      <ItemSheet event={event} {...sheets.propsOf('item')} />
    </>
  );
}
