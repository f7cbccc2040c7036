export const TIERS = {
  free: {
    label: 'Free',
    groups: 1,
    playerLimit: 50,
    groupChat: false,
    planning: false,
    recurrence: false,
    bringList: false,
  },
  basic: {
    label: 'Basic',
    groups: 5,
    playerLimit: 50,
    groupChat: true,
    planning: true,
    recurrence: true,
    bringList: false,
  },
  pro: {
    label: 'Pro',
    groups: 20,
    playerLimit: 200,
    groupChat: true,
    planning: true,
    recurrence: true,
    bringList: true,
  },
};

export const PERKS = {
  groups: {label: 'Groups you own'},
  playerLimit: {label: 'Players per event'},
  groupChat: {label: 'Group chat'},
  planning: {label: 'Planning sessions'},
  recurrence: {label: 'Recurring nights'},
  bringList: {label: 'Bring lists'},
};

/** Whether a tier has a perk or, for a counted perk, `amount` of it. */
export const tierAllows = (tier, perk, amount = 1) =>
  Number(TIERS[tier][perk]) >= amount;

export const lowestTierAllowing = (perk, amount) =>
  Object.keys(TIERS).find(tier => tierAllows(tier, perk, amount));

const rankOf = tier => Object.keys(TIERS).indexOf(tier);

export const isAbove = (tier, other) => rankOf(tier) > rankOf(other);

export const bestTier = tiers =>
  tiers.reduce((best, tier) => (isAbove(tier, best) ? tier : best), 'free');
