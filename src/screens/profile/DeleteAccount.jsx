import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useSession} from '../../context/SessionContext';
import {useAccount} from '../../hooks/useAccount';
import {useServerAction} from '../../hooks/useServerAction';
import {deleteAccount} from '../../services/profile';
import Section from './Section';

const CONSEQUENCES = [
  {
    icon: CalendarIcon,
    title: 'Events you host are cancelled',
    subtitle: 'Their players are told. Past events lose your name.',
  },
  {
    icon: UserIcon,
    title: 'Your seats are passed on',
    subtitle: 'The waitlist moves up, and items you claimed are freed.',
  },
  {
    icon: UserGroupIcon,
    title: 'Your groups get a new owner',
    subtitle:
      'The longest-serving admin, or else member. A group with nobody left is deleted.',
  },
  {
    icon: TrashIcon,
    title: 'Your records are erased',
    subtitle:
      'Profile, photo, messages, collection, decks, badges and home addresses.',
  },
];

export default function DeleteAccount() {
  const {email, tier} = useAccount();
  const {signOut} = useSession();
  const confirm = useConfirm();
  const deletion = useServerAction(deleteAccount, {
    onSuccess() {
      signOut();
      showToast('Account deleted');
    },
  });

  async function askToDelete() {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `This erases ${email} and cannot be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isSure) deletion.run();
  }

  return (
    <Screen
      surface="navy"
      title="Delete account"
      footer={
        <Button
          needsServer
          variant="danger"
          title="Delete my account"
          busy={deletion.isPending}
          onPress={askToDelete}
        />
      }>
      <ScrollBody>
        <Section title="What happens, at once and for good">
          {CONSEQUENCES.map(consequence => (
            <ListRow key={consequence.title} {...consequence} />
          ))}
          {tier !== 'free' && (
            <ListRow
              icon={StarIcon}
              title="A subscription keeps billing"
              subtitle="Cancel it yourself in the App Store or Google Play."
            />
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
