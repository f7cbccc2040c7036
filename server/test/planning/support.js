import {dayFromNow, sampleEvent} from '../../../dev/samples.mjs';
import {formGroup} from '../groups/support.js';

export const CATAN = 13;
export const AZUL = 230802;
export const EARLIER = `${dayFromNow(10)}T19:00`;
export const LATER = `${dayFromNow(17)}T19:00`;

export const finalDetails = fields => ({
  endTime: '22:30',
  playerLimit: 8,
  location: sampleEvent().location,
  ...fields,
});

/** Ada, on Basic, owns a group with two Free members. */
export async function groupOfThree(signUp) {
  const [ada, ben, cy] = await Promise.all([
    signUp('Ada Lovelace', {tier: 'basic'}),
    signUp('Ben Okri'),
    signUp('Cy Twombly'),
  ]);
  return {ada, ben, cy, group: await formGroup(ada, [ben, cy])};
}

/** That group with Ada's open plan of two dates. */
export async function startPlan(signUp, fields) {
  const crew = await groupOfThree(signUp);
  const plan = await crew.ada.post(`${crew.group.path}/plans`, {
    title: 'Spring night',
    dates: [EARLIER, LATER],
    ...fields,
  });
  const path = `/api/plans/${plan.id}`;
  const dateOf = start => plan.dates.find(date => date.localStart === start);
  return {
    ...crew,
    plan,
    path,
    dateOf,
    vote: (person, start, value) =>
      person.put(`${path}/dates/${dateOf(start).id}/vote`, {value}),
    async suggest(person, gameId) {
      await person.get(`/api/games/${gameId}`);
      return person.put(`${path}/games/${gameId}`);
    },
  };
}
