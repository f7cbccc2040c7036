export const isOpen = plan => plan.status === 'open';

export const canEdit = plan => isOpen(plan) && plan.isCreator;

/** The dates that can still be chosen, best first. */
export const upcomingDates = plan => plan.dates.filter(date => !date.hasPassed);
