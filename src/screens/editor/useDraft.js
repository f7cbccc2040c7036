import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {useSession} from '../../context/SessionContext';
import {draftDropped, draftKept, selectDraft} from '../../store/editor';

/**
 * This account's unsaved work in one `slot`, which outlives the app. Beside the
 * values it holds the `base` and `version` that they were typed over, and the
 * idempotency key that stops a second try from making a second event.
 */
export function useDraft({slot, base, version}) {
  const store = useStore();
  const owner = {userId: useSession().userId, slot};
  const [restored] = useState(() => selectDraft(store.getState(), owner));
  const [draft, setDraft] = useState(
    () =>
      restored ?? {
        ...owner,
        base,
        version,
        values: base,
        idempotencyKey: nanoid(),
      },
  );

  return {
    draft,
    wasRestored: Boolean(restored),
    amend: changes => setDraft(current => ({...current, ...changes})),
    keep: values => store.dispatch(draftKept({...draft, values})),
    drop: () => store.dispatch(draftDropped(owner)),
  };
}
