import {raw} from '../platform/database.js';

// An account has no name until its owner picks one.
const UNNAMED = 'New player';

export const nameOf = user => user.displayName ?? UNNAMED;

/**
 * SQL for all that other users may learn of the user with this table alias:
 * `{id, displayName, photoId}`, or null where an outer join found nobody.
 */
export const person = alias =>
  raw(`CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    'id', ${alias}.id,
    'displayName', coalesce(${alias}.display_name, '${UNNAMED}'),
    'photoId', ${alias}.photo_id) END`);
