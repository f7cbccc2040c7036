import {countOf} from '@tablemoot/rules/text';
import {showToast} from '../../../components/Toast';
import {useConfirm} from '../../../context/ConfirmContext';
import {useServerAction} from '../../../hooks/useServerAction';
import {
  ALL_GROUPS,
  deactivateRecurrence,
  fetchRecurrence,
} from '../../../services/groups';

function describeCost({upcomingCount, playerCount}) {
  if (upcomingCount === 0)
    return 'It has no upcoming nights, and no more will be made.';
  const players =
    playerCount > 0
      ? `${countOf(playerCount, 'registered player')} will be told.`
      : 'Nobody but the host has registered.';
  return `This cancels ${countOf(upcomingCount, 'upcoming night')}. ${players}`;
}

/** Fetches what stopping would cancel right now, asks, and then stops it. */
export function useStopRecurrence(id) {
  const confirm = useConfirm();
  const stop = useServerAction(() => deactivateRecurrence(id), {
    refreshes: [ALL_GROUPS, ['event']],
    onSuccess: () => showToast('Recurring night stopped'),
  });
  const ask = useServerAction(() => fetchRecurrence(id), {
    async onSuccess(recurrence) {
      const isSure = await confirm({
        destructive: true,
        title: `Stop ${recurrence.title}?`,
        message: describeCost(recurrence),
        confirmLabel: 'Stop it',
        cancelLabel: 'Keep it',
      });
      if (isSure) stop.run();
    },
  });
  return {run: ask.run, isPending: ask.isPending || stop.isPending};
}
