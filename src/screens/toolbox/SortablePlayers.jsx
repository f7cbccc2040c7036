import {StyleSheet} from 'react-native';
import Bars2Icon from 'react-native-heroicons/outline/Bars2Icon';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';
import {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import ScrollBody from '../../components/ScrollBody';
import {useServices} from '../../context/ServicesContext';
import {colors, radii, spacing, TOUCH_SIZE} from '../../theme';
import {nameOf} from './wording';

const MOVES = [
  {by: -1, word: 'up', icon: ChevronUpIcon},
  {by: 1, word: 'down', icon: ChevronDownIcon},
];

/** The way to reorder without dragging. */
export function MoveButtons({players, player, onReorder}) {
  const index = players.findIndex(({id}) => id === player.id);
  function move(by) {
    const moved = [...players];
    moved.splice(index + by, 0, ...moved.splice(index, 1));
    onReorder(moved);
  }
  return MOVES.map(({by, word, icon}) => (
    <IconButton
      key={word}
      plain
      icon={icon}
      label={`Move ${nameOf(player)} ${word}`}
      disabled={!players[index + by]}
      onPress={() => move(by)}
    />
  ));
}

/** A scrolling page of player rows that drag by their handles, between `header` and `footer`. */
export default function SortablePlayers({
  players,
  markedId,
  renderRow,
  onReorder,
  header,
  footer,
}) {
  const {haptics} = useServices();
  const scroller = useAnimatedRef();
  return (
    <ScrollBody ref={scroller} contentStyle={styles.body}>
      {header}
      <Sortable.Grid
        customHandle
        data={players}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        scrollableRef={scroller}
        onOrderChange={() => haptics.tick()}
        onDragEnd={({data}) => onReorder(data)}
        renderItem={({item}) => (
          <Row
            testID="player-row"
            style={[styles.row, item.id === markedId && styles.marked]}>
            <Sortable.Handle>
              <Column centred aria-hidden style={styles.handle}>
                <Bars2Icon size={20} color={colors.quietOnNavy} />
              </Column>
            </Sortable.Handle>
            {renderRow(item)}
          </Row>
        )}
      />
      {footer}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.sm},
  row: {
    gap: 0,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.slate,
    borderRadius: radii.lg,
    backgroundColor: colors.slate,
  },
  marked: {borderColor: colors.amber},
  handle: {width: TOUCH_SIZE, height: 52},
});
