import Column from './Column';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu that closes on a choice. `actions` are ListRow props; falsy ones are left out. */
export default function ActionSheet({actions, ...sheet}) {
  return (
    <Sheet {...sheet}>
      <Column gap="sm">
        {actions.filter(Boolean).map(({onPress, ...row}) => (
          <ListRow
            key={row.title}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </Column>
    </Sheet>
  );
}
