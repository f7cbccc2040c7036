import {Fragment, useState} from 'react';
import Button from '../../components/Button';
import Column from '../../components/Column';

const LONGEST_UNFOLDED = 8;
const SHOWN_WHEN_FOLDED = 5;

/** A long list shows its first few `items` until asked for the rest. */
export default function FoldedList({items, plural, renderItem, gap = 'xs'}) {
  const [isOpened, setOpened] = useState(false);
  const isFolded = !isOpened && items.length > LONGEST_UNFOLDED;
  return (
    <Column gap={gap}>
      {(isFolded ? items.slice(0, SHOWN_WHEN_FOLDED) : items).map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {isFolded && (
        <Button
          variant="quiet"
          title={`Show all ${plural}`}
          onPress={() => setOpened(true)}
        />
      )}
    </Column>
  );
}
