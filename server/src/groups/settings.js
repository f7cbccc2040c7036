import {foldText} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {announceChange} from '../platform/liveRecords.js';
import {newInviteCode} from '../platform/secrets.js';
import {lockAccount} from '../users/accounts.js';
import {approveRequests} from './joining.js';
import {requireRoomForGroup} from './ownership.js';

const searchTextOf = ({name, description}) =>
  foldText(`${name} ${description ?? ''}`);

export async function createGroup(tx, ownerId, fields) {
  await requireRoomForGroup(tx, await lockAccount(tx, ownerId));
  const {groupId} = await tx.one(sql`
    WITH made AS (
      INSERT INTO groups (name, description, join_policy, invite_code, owner_id, sort_name, search_text)
      VALUES (${fields.name}, ${fields.description}, ${fields.joinPolicy}, ${newInviteCode()},
        ${ownerId}, ${foldText(fields.name)}, ${searchTextOf(fields)})
      RETURNING id, owner_id
    )
    INSERT INTO group_members (group_id, user_id, role, status)
    SELECT id, owner_id, 'owner', 'active' FROM made
    RETURNING group_id`);
  return groupId;
}

export async function updateGroup(tx, group, changes) {
  const next = {...group, ...changes};
  await tx.run(sql`
    UPDATE groups SET name = ${next.name}, description = ${next.description},
      join_policy = ${next.joinPolicy}, sort_name = ${foldText(next.name)},
      search_text = ${searchTextOf(next)}
    WHERE id = ${group.id}`);
  // Nobody is left waiting at a door that is now open.
  if (next.joinPolicy === 'open') await approveRequests(tx, next);
  announceChange(tx, 'group', group.id);
}

export async function replaceInviteCode(tx, group) {
  const inviteCode = newInviteCode();
  await tx.run(
    sql`UPDATE groups SET invite_code = ${inviteCode} WHERE id = ${group.id}`,
  );
  announceChange(tx, 'group', group.id);
  return inviteCode;
}
