import {SEARCH_RADII_KM} from '@tablemoot/rules/eventSearch';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {DieIcon} from '../../components/Glyphs';
import {filtersChanged, NO_FILTERS, radiusChosen} from '../../store/discover';
import CreateEventButton from './CreateEventButton';

export default function NoEvents({search: {radiusKm, filterCount}}) {
  const dispatch = useDispatch();
  const widerKm = SEARCH_RADII_KM.find(km => km > radiusKm);
  const widen = widerKm && (
    <Button
      needsServer
      variant="secondary"
      title={`Widen to ${widerKm} km`}
      onPress={() => dispatch(radiusChosen(widerKm))}
    />
  );

  return filterCount > 0 ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="Nothing fits those filters"
      message={`No game night within ${radiusKm} km matches them all.`}>
      <Button
        needsServer
        title="Clear filters"
        onPress={() => dispatch(filtersChanged(NO_FILTERS))}
      />
      {widen}
      <CreateEventButton variant="quiet" />
    </EmptyState>
  ) : (
    <EmptyState
      icon={DieIcon}
      title="No game nights nearby yet"
      message={`Nobody is hosting within ${radiusKm} km. You could be the first.`}>
      <CreateEventButton />
      {widen}
    </EmptyState>
  );
}
