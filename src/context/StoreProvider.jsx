import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {showToast} from '../components/Toast';
import {openStore} from '../store';

const onSaveFailed = () =>
  showToast('That could not be saved on this phone. Is its storage full?', {
    tone: 'error',
  });

export default function StoreProvider({children}) {
  const [{store, error}, setOutcome] = useState({});
  useEffect(() => {
    openStore({onSaveFailed}).then(
      opened => setOutcome({store: opened}),
      failure => setOutcome({error: failure}),
    );
  }, []);

  // Starting empty would write over what could not be read.
  if (error) throw error;
  return store ? <Provider store={store}>{children}</Provider> : null;
}
