/** "Magic · Commander". Facts that are missing are left out. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** Stands for someone who has deleted their account. */
export const FORMER_PLAYER = 'Former player';
