import {useRef} from 'react';
import {useAccount, useSaveAccount} from './useAccount';
import {useServerAction} from './useServerAction';

/** `[value, change]` for one field. A change shows at once, and goes back if it fails. */
export function useAccountSetting(name) {
  const account = useAccount();
  const saveAccount = useSaveAccount();
  const lastSave = useRef(Promise.resolve());

  // Quick taps are saved in order, so the last one is the one that stays.
  const action = useServerAction(value => {
    const save = () => saveAccount({[name]: value});
    lastSave.current = lastSave.current.then(save, save);
    return lastSave.current;
  });
  return [action.isPending ? action.input : account[name], action.run];
}
