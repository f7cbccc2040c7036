import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useServerAction} from '../../hooks/useServerAction';
import {blockPlayer, unblockPlayer} from '../../services/players';

// A block changes chats, the inbox and rosters. The empty key matches them all.
const refreshes = [[]];

export function useBlocking({id, displayName}) {
  const confirm = useConfirm();
  const block = useServerAction(() => blockPlayer(id), {refreshes});
  const unblock = useServerAction(() => unblockPlayer(id), {
    refreshes,
    onSuccess: () => showToast(`${displayName} is unblocked`),
  });

  async function askToBlock() {
    const isSure = await confirm({
      title: `Block ${displayName}?`,
      message:
        'Their messages and notices are hidden from you. They lose their seats at your upcoming events and cannot join again.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isSure) block.run();
  }

  return {
    block: askToBlock,
    unblock: unblock.run,
    isPending: block.isPending || unblock.isPending,
  };
}
