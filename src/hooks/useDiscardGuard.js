import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '../context/ConfirmContext';

export const DISCARD_QUESTION = {
  destructive: true,
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a changed `useServerForm` is left. The form still counts as
 * saving during its `onSuccess`, so that may navigate away unasked.
 */
export function useDiscardGuard({dirty, isSaving}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(dirty && !isSaving, async ({data}) => {
    if (await confirm(DISCARD_QUESTION)) navigation.dispatch(data.action);
  });
}
