import {useNavigation} from '@react-navigation/native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import MenuButton from '../../components/MenuButton';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useExit} from '../../hooks/useExit';
import {useServerAction} from '../../hooks/useServerAction';
import {deleteDeck, myDecksQuery} from '../../services/decks';

export default function DeckMenu({deck: {id, name, format}}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const exit = useExit();
  const deletion = useServerAction(deleteDeck, {
    refreshes: [myDecksQuery.queryKey, ['event']],
    onSuccess() {
      exit.back();
      showToast('Deck deleted');
    },
  });

  async function askToDelete() {
    const isSure = await confirm({
      destructive: true,
      title: `Delete ${name}?`,
      message: 'It also comes off any event that you attached it to.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    if (isSure) deletion.run(id);
  }

  const actions = [
    {
      icon: PencilIcon,
      title: 'Edit deck',
      onPress: () => navigation.navigate('DeckEditor', {id, name, format}),
    },
    {
      icon: TrashIcon,
      title: 'Delete deck',
      tone: 'error',
      needsServer: true,
      onPress: askToDelete,
    },
  ];
  return (
    <MenuButton
      label="Deck options"
      disabled={deletion.isPending}
      title={name}
      actions={actions}
    />
  );
}
