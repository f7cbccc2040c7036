import {useAccount, useSaveAccount} from './useAccount';
import {useServerAction} from './useServerAction';

/** `[value, change]` for one field. A change shows at once, and goes back if it fails. */
export function useAccountSetting(name) {
  const account = useAccount();
  const saveAccount = useSaveAccount();
  // Quick taps are saved in order, so the last one is the one that stays.
  const action = useServerAction(value => saveAccount({[name]: value}), {
    scope: {id: 'account'},
  });
  return [action.isPending ? action.input : account[name], action.run];
}
