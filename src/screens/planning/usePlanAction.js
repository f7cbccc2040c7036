import {useConfirm} from '../../context/ConfirmContext';
import {useServerAction} from '../../hooks/useServerAction';
import {groupPlansQuery, planQuery} from '../../services/planning';

/**
 * One edit to a plan, sent as `send(plan.id, input)`. `runAfter(question, input)`
 * asks first, for an edit that destroys something.
 */
export function usePlanAction(plan, send) {
  const confirm = useConfirm();
  const action = useServerAction(input => send(plan.id, input), {
    // Quick taps are saved in order, so the last answer is the one that stays.
    scope: {id: plan.id},
    refreshes: [
      planQuery(plan.id).queryKey,
      groupPlansQuery(plan.group.id).queryKey,
    ],
  });
  return {
    ...action,
    async runAfter(question, input) {
      const isSure = await confirm({
        destructive: true,
        cancelLabel: 'Keep it',
        ...question,
      });
      if (isSure) action.run(input);
    },
  };
}
