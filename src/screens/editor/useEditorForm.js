import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {showToast} from '../../components/Toast';
import {useExit} from '../../hooks/useExit';
import {useServerAction} from '../../hooks/useServerAction';
import {useServerForm} from '../../hooks/useServerForm';
import {createEvent, eventQuery, updateEvent} from '../../services/events';
import {
  changesToSend,
  differences,
  isEmpty,
  toRequest,
  valuesOf,
} from './eventValues';
import {formSchema, toFormErrors} from './formSchema';
import {useDraft} from './useDraft';

/**
 * The editor's form, kept as a draft. It edits `event`, or creates one without.
 * `problem` is a failed save that no single field is to blame for.
 */
export function useEditorForm({slot, base, event, onFieldErrors}) {
  const navigation = useNavigation();
  const exit = useExit();
  const queryClient = useQueryClient();
  const {draft, wasRestored, amend, keep, drop} = useDraft({
    slot,
    base,
    version: event?.version,
  });
  const [problem, setProblem] = useState(null);

  function create(values, idempotencyKey = draft.idempotencyKey) {
    amend({idempotencyKey, wasSent: true});
    return createEvent(toRequest(values), {idempotencyKey});
  }

  const update = (id, from, values) =>
    updateEvent(id, {
      ...changesToSend(from.base, values),
      version: from.version,
    });

  const outcome = {
    refreshes: [['event'], ['group']],
    onSuccess(saved) {
      drop();
      queryClient.setQueryData(eventQuery(saved.id).queryKey, saved);
      showToast(event ? 'Changes saved' : 'Event created');
      if (event) exit.back();
      else exit.to('Event', {id: saved.id});
    },
    onError(error) {
      const errors = toFormErrors(error.fields);
      if (Object.keys(errors).some(name => name in base)) {
        form.setErrors(errors);
        onFieldErrors(errors);
      } else setProblem(error);
      return navigation.isFocused();
    },
  };

  const form = useServerForm({
    schema: formSchema,
    initialValues: draft.values,
    send: values => (event ? update(event.id, draft, values) : create(values)),
    ...outcome,
  });
  const edits = differences(draft.base, form.values);
  const isEdited = !isEmpty(edits);

  // The two ways on when a save that timed out turns out to have made the event.
  const createAnother = useServerAction(
    () => create(form.values, nanoid()),
    outcome,
  );
  const updateEarlier = useServerAction(async id => {
    const earlier = await queryClient.fetchQuery(eventQuery(id));
    return update(
      id,
      {base: valuesOf(earlier), version: earlier.version},
      form.values,
    );
  }, outcome);

  const storeDraft = useEffectEvent(() =>
    isEdited || draft.wasSent ? keep(form.values) : drop(),
  );
  useEffect(() => void storeDraft(), [draft, form.values]);

  // An untouched form follows the event. An edited one moves to a newer copy
  // only after it was refused, so that the host is told before it can be saved.
  const wasRefusedAsStale = problem?.code === 'stale_version';
  const isBehind =
    event?.version > draft.version && (!isEdited || wasRefusedAsStale);
  const moveToNewerCopy = useEffectEvent(() => {
    if (wasRefusedAsStale)
      setProblem({
        code: 'merged',
        changedElsewhere: differences(draft.base, base),
        edits,
      });
    amend({base, version: event.version});
    form.setValues({...base, ...edits});
  });
  useEffect(() => {
    if (isBehind) moveToNewerCopy();
  }, [isBehind]);

  return {
    ...form,
    isEdited,
    wasRestored,
    problem,
    isSaving:
      form.isSaving || createAnother.isPending || updateEarlier.isPending,
    change: changes => form.setValues(values => ({...values, ...changes})),
    async submit() {
      setProblem(null);
      form.submit();
      onFieldErrors(await form.validateForm());
    },
    createAnother: createAnother.run,
    updateEarlier: () => updateEarlier.run(problem.createdId),
    discard: drop,
  };
}
