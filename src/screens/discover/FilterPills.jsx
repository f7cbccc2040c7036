import {DIFFICULTIES} from '@tablemoot/rules/events';
import {DEFAULT_RADIUS_KM} from '@tablemoot/rules/eventSearch';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useDispatch} from 'react-redux';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import {filtersChanged, NO_FILTERS} from '../../store/discover';
import {spacing} from '../../theme';
import {DATE_PRESETS, isChosenDay} from '../../utils/datePresets';
import {formatDay} from '../../utils/wallClock';
import FilterSheets from './FilterSheets';

export default function FilterPills({
  search: {radiusKm, filters, filterCount},
}) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(null);
  const {gameSystem, when, difficulty, freeSeats} = filters;

  // Offline they rest, since any other search would only hide the cached one.
  const pill = (name, title, choice) => ({
    needsServer: true,
    text: choice ?? title,
    label: choice ? `${title}: ${choice}` : title,
    selected: Boolean(choice),
    onPress: () => setOpen(name),
  });

  return (
    <Row gap="xs">
      {/* Pinned, because a remembered filter may be scrolled out of sight. */}
      {filterCount > 0 && (
        <IconButton
          needsServer
          icon={XMarkIcon}
          label={`Clear filters, ${filterCount} applied`}
          count={filterCount}
          onPress={() => dispatch(filtersChanged(NO_FILTERS))}
          style={styles.clear}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          styles.pills,
          filterCount > 0 && styles.afterClear,
        ]}>
        <Chip
          {...pill('radiusKm', 'Distance', `${radiusKm} km`)}
          selected={radiusKm !== DEFAULT_RADIUS_KM}
        />
        <Chip
          {...pill('gameSystem', 'Game', GAME_SYSTEMS[gameSystem]?.label)}
        />
        <Chip
          {...pill(
            'when',
            'Date',
            isChosenDay(when) ? formatDay(when) : DATE_PRESETS[when]?.label,
          )}
        />
        <Chip
          {...pill('difficulty', 'Difficulty', DIFFICULTIES[difficulty]?.label)}
        />
        <Chip
          needsServer
          role="checkbox"
          text="Free seats"
          selected={freeSeats}
          onPress={() => dispatch(filtersChanged({freeSeats: !freeSeats}))}
        />
      </ScrollView>
      <FilterSheets
        {...{open, radiusKm, filters}}
        onClose={() => setOpen(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: {gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10},
  clear: {marginLeft: spacing.md},
  afterClear: {paddingLeft: spacing.xs},
});
