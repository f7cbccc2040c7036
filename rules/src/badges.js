export const BADGE_TIERS = {
  bronze: {label: 'Bronze', threshold: 1},
  silver: {label: 'Silver', threshold: 5},
  gold: {label: 'Gold', threshold: 20},
  platinum: {label: 'Platinum', threshold: 50},
};

export const BADGE_CATEGORIES = {
  hosting: {label: 'Hosting'},
  attending: {label: 'Attending'},
  collecting: {label: 'Collecting'},
  community: {label: 'Community'},
  planning: {label: 'Planning'},
  chatting: {label: 'Chatting'},
  tournaments: {label: 'Tournaments'},
  toolbox: {label: 'Toolbox'},
};
