/** A group with these people in it, as its owner sees it. */
export async function formGroup(owner, members = [], fields) {
  const group = await owner.post('/api/groups', {
    name: 'Thursday Crew',
    joinPolicy: 'invite',
    ...fields,
  });
  for (const member of members)
    await member.post('/api/groups/join', {inviteCode: group.inviteCode});
  return {...group, path: `/api/groups/${group.id}`};
}

export const act = (admin, group, action, member) =>
  admin.post(`${group.path}/members/${member.id}/${action}`);

/** Each listed person as "Ada: owner". */
export async function rosterOf(viewer, group, status = 'active') {
  const {items} = await viewer.get(`${group.path}/members?status=${status}`);
  return items.map(({displayName, role}) => `${displayName}: ${role}`);
}
