import {PHOTO_LIMIT_BYTES} from '@tablemoot/rules/photos';
import {sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {createRateLimit, DAY} from '../platform/rateLimit.js';
import {lockAccount} from '../users/accounts.js';
import {makePortrait} from './portrait.js';

const UPLOADS_A_DAY = 100;

// Each photo gets a new id, so the old address dies and no cache shows it.
async function replacePhoto(tx, userId, jpeg) {
  const account = await lockAccount(tx, userId);
  await tx.run(sql`DELETE FROM photos WHERE user_id = ${userId}`);
  const photo =
    jpeg &&
    (await tx.one(sql`
      INSERT INTO photos (user_id, jpeg) VALUES (${userId}, ${jpeg}) RETURNING id`));
  const photoId = photo?.id ?? null;
  await tx.run(
    sql`UPDATE users SET photo_id = ${photoId} WHERE id = ${userId}`,
  );
  return {...account, photoId};
}

export default {
  // An image view sends no bearer token, so the unguessable id is the key.
  publicRoutes(app, {db}) {
    app.get('/api/photos/:id', async ({params}, reply) => {
      const photo = await db.one(
        sql`SELECT jpeg FROM photos WHERE id = ${params.id}`,
      );
      if (!photo) throw notFound('photo');
      return reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${30 * DAY}, immutable`)
        .header('x-content-type-options', 'nosniff')
        .send(photo.jpeg);
    });
  },

  routes(app, {db}) {
    const limitUploads = createRateLimit(db, {
      name: 'photos',
      uses: UPLOADS_A_DAY,
      seconds: DAY,
      message: `You can change your photo ${UPLOADS_A_DAY} times a day. Try again tomorrow.`,
    });

    // The bytes say what a file is, whatever it was labelled.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser(
      '*',
      {parseAs: 'buffer'},
      async (_request, file) => file,
    );

    app.put(
      '/api/me/photo',
      {bodyLimit: PHOTO_LIMIT_BYTES},
      async ({body, user}) => {
        await limitUploads(user.id);
        const jpeg = await makePortrait(body);
        return db.transaction(tx => replacePhoto(tx, user.id, jpeg));
      },
    );

    app.delete('/api/me/photo', ({user}) =>
      db.transaction(tx => replacePhoto(tx, user.id, null)),
    );
  },
};
