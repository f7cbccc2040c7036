import {useRef} from 'react';
import {useDispatch} from 'react-redux';
import {toolUsed} from '../../../store/toolUse';
import {useStayAwake} from '../useStayAwake';

/** A `dispatch` for a plain tool. The first move of a visit counts as one use. */
export function useSitting() {
  useStayAwake();
  const dispatch = useDispatch();
  const isCounted = useRef(false);
  return move => {
    dispatch(move);
    if (!isCounted.current) dispatch(toolUsed());
    isCounted.current = true;
  };
}
