import {useDispatch, useSelector} from 'react-redux';
import {useSession} from '../../context/SessionContext';
import {placeUsed, selectUsedPlaces} from '../../store/editor';

/** The places that this account last chose on this phone, newest first. */
export function useRecentPlaces() {
  const {userId} = useSession();
  const dispatch = useDispatch();
  return {
    places: useSelector(selectUsedPlaces)
      .filter(entry => entry.userId === userId)
      .map(entry => entry.place),
    remember: place => dispatch(placeUsed({userId, place})),
  };
}
