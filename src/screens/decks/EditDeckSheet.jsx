import {useNavigation} from '@react-navigation/native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import {useConfirm} from '../../context/ConfirmContext';
import {useServerAction} from '../../hooks/useServerAction';
import {deleteDeck, myDecksQuery, updateDeck} from '../../services/decks';
import DeckForm from './DeckForm';

export default function EditDeckSheet({deck, visible, onClose}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useServerAction(deleteDeck, {
    refreshes: [myDecksQuery.queryKey, ['event']],
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });

  async function askToDelete() {
    const isSure = await confirm({
      title: `Delete ${deck.name}?`,
      message: 'It also comes off any event that you attached it to.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) deletion.run(deck.id);
  }

  return (
    <Sheet title="Edit deck" visible={visible} onClose={onClose}>
      <DeckForm
        name={deck.name}
        format={deck.format}
        action="Save"
        send={changes => updateDeck(deck.id, changes)}
        onSaved={onClose}
      />
      <Button
        needsServer
        variant="secondary"
        icon={TrashIcon}
        title="Delete deck"
        busy={deletion.isPending}
        onPress={askToDelete}
      />
    </Sheet>
  );
}
