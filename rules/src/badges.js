import {array, object} from 'yup';
import {text} from './fields.js';

export const BADGE_TIERS = {
  bronze: {label: 'Bronze', threshold: 1},
  silver: {label: 'Silver', threshold: 5},
  gold: {label: 'Gold', threshold: 20},
  platinum: {label: 'Platinum', threshold: 50},
};

export const TOP_THRESHOLD = BADGE_TIERS.platinum.threshold;

export const BADGE_CATEGORIES = {
  hosting: {label: 'Hosting', goal: 'Host events. Each counts when it ends.'},
  attending: {label: 'Attending', goal: "Play at other people's events."},
  collecting: {label: 'Collecting', goal: 'Add games to your collection.'},
  community: {
    label: 'Community',
    goal: 'Join groups, or welcome players to your own.',
  },
  planning: {
    label: 'Planning',
    goal: 'Start or vote in plans that become events.',
  },
  chatting: {label: 'Chatting', goal: 'Send messages in any chat.'},
  tournaments: {
    label: 'Tournaments',
    goal: 'Play Swiss, elimination or round robin events.',
  },
  toolbox: {label: 'Toolbox', goal: 'Use the tools at the table.'},
};

/** The best tier that a count has reached and the one after it. Either may be null. */
export function badgeStanding(count) {
  const tiers = Object.keys(BADGE_TIERS);
  const reached = tiers.filter(tier => count >= BADGE_TIERS[tier].threshold);
  return {
    tier: tiers[reached.length - 1] ?? null,
    nextTier: tiers[reached.length] ?? null,
  };
}

export const toolUsesSchema = object({
  ids: array(text('Id', {max: 40}))
    .typeError('Ids must be a list.')
    .required('Ids are required.')
    .max(TOP_THRESHOLD, `Send at most ${TOP_THRESHOLD} uses at a time.`),
});
