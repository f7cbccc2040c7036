import {createContext, use, useCallback, useState} from 'react';
import Dialog from '../components/Dialog';

const ConfirmContext = createContext(null);

/** Returns `confirm(dialogProps)`, which resolves to the answer. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({children}) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    props => new Promise(resolve => setQuestion({props, resolve})),
    [],
  );

  function answer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <Dialog {...question.props} onAnswer={answer} />}
    </ConfirmContext>
  );
}
