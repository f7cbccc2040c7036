import {useState} from 'react';

/**
 * Call it outside a sheet and hand it to the form inside, as `unsent`. What was
 * typed about `subject` is then still there after the sheet is swiped away.
 */
export function useUnsent(subject) {
  const [bySubject] = useState(() => new Map());
  return {
    recall: () => bySubject.get(subject),
    keep: values => bySubject.set(subject, values),
    forget: () => bySubject.delete(subject),
  };
}
