import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

/** How each of the rules' MEMBER_ACTIONS reads for one person. Those with a `question` ask first. */
export const actionWordingFor = ({displayName: name}) => ({
  approve: {icon: CheckIcon, title: 'Approve', done: `${name} is now a member`},
  decline: {icon: XMarkIcon, title: 'Decline', done: 'Request declined'},
  promote: {
    icon: ShieldCheckIcon,
    title: 'Make admin',
    done: `${name} is now an admin`,
  },
  demote: {
    icon: UserIcon,
    title: 'Remove as admin',
    done: `${name} is no longer an admin`,
  },
  'hand-over': {
    icon: StarIcon,
    title: 'Make owner',
    done: `${name} now owns the group`,
    question: {
      title: `Hand the group to ${name}?`,
      message: 'You stay on as an admin. Only they can hand it back.',
      confirmLabel: 'Hand over',
    },
  },
  remove: {
    icon: XMarkIcon,
    title: 'Remove from group',
    done: `${name} was removed`,
    question: {
      destructive: true,
      title: `Remove ${name}?`,
      message:
        "They lose their seats at the group's private events. They can join again as anyone else would.",
      confirmLabel: 'Remove',
    },
  },
  ban: {
    icon: NoSymbolIcon,
    title: 'Ban from group',
    done: `${name} was banned`,
    question: {
      destructive: true,
      title: `Ban ${name}?`,
      message:
        "They lose any seats at the group's private events, and no invite lets them back until the ban is lifted.",
      confirmLabel: 'Ban',
    },
  },
  unban: {
    icon: CheckIcon,
    title: 'Lift the ban',
    done: `${name} can join again`,
  },
});
