import {object} from 'yup';
import {choice, optional, text} from './fields.js';

export const JOIN_POLICIES = {
  invite: {
    label: 'Invite only',
    meaning: 'Hidden from search. The invite link lets people straight in.',
  },
  request: {
    label: 'By request',
    meaning: 'Anyone can find it, and an admin approves each new member.',
  },
  open: {label: 'Open', meaning: 'Anyone can find it and join at once.'},
};

export const ROLES = {
  owner: {label: 'Owner', rank: 2},
  admin: {label: 'Admin', rank: 1},
  member: {label: 'Member', rank: 0},
};

export const isAdmin = role => role === 'owner' || role === 'admin';

/** What can be done to someone, and how they must stand for it to apply. */
export const MEMBER_ACTIONS = {
  approve: {statuses: ['pending']},
  decline: {statuses: ['pending']},
  promote: {statuses: ['active'], role: 'member'},
  demote: {statuses: ['active'], role: 'admin'},
  'hand-over': {statuses: ['active'], ownerOnly: true},
  remove: {statuses: ['active']},
  ban: {statuses: ['active', 'pending']},
  unban: {statuses: ['banned']},
};

/** Admins manage members, and the owner manages admins too. */
export const mayTakeAction = (action, myRole, member) =>
  ROLES[myRole]?.rank > ROLES[member.role].rank &&
  (myRole === 'owner' || !MEMBER_ACTIONS[action].ownerOnly);

export function actionApplies(action, member) {
  const {statuses, role = member.role} = MEMBER_ACTIONS[action];
  return statuses.includes(member.status) && role === member.role;
}

export const availableActions = (myRole, member) =>
  Object.keys(MEMBER_ACTIONS).filter(
    action =>
      mayTakeAction(action, myRole, member) && actionApplies(action, member),
  );

export const groupSchema = object({
  name: text('Name', {min: 3, max: 50}),
  description: optional(text('Description', {max: 1000, multiline: true})),
  joinPolicy: choice('Join policy', Object.keys(JOIN_POLICIES)),
});

export const groupInviteSchema = object({
  inviteCode: text('Invite link or code', {max: 300}),
});

export const groupSearchSchema = object({
  q: optional(text('Search', {max: 100})),
});

export const memberListSchema = object({
  status: choice('Status', ['active', 'pending', 'banned']).default('active'),
});
