import {sql} from '../platform/database.js';
import {invalid} from '../platform/errors.js';
import {SUBJECT_FINDERS} from './subjects.js';

export async function fileReport(
  tx,
  userId,
  {type, id, invite, reason, details = null},
) {
  const {authorId, excerpt} = await SUBJECT_FINDERS[type](tx, id, {
    userId,
    invite,
  });
  if (authorId === userId) throw invalid({id: 'You cannot report yourself.'});
  const report = await tx.one(sql`
    INSERT INTO reports (reporter_id, author_id, subject_type, subject_id, excerpt, reason, details)
    VALUES (${userId}, ${authorId}, ${type}, ${id}, ${excerpt}, ${reason}, ${details})
    RETURNING id`);
  return report.id;
}

/** For the operator, oldest first. */
export const listReports = db =>
  db.many(sql`
    SELECT r.id, r.created_at, r.reason, r.details, r.subject_type, r.subject_id, r.excerpt,
      author.email AS author, reporter.email AS reporter
    FROM reports r
    JOIN users reporter ON reporter.id = r.reporter_id
    LEFT JOIN users author ON author.id = r.author_id
    ORDER BY r.created_at`);

export const deleteReport = (db, id) =>
  db.run(sql`DELETE FROM reports WHERE id = ${id}`);
