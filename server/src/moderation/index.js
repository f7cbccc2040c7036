import {reportSchema} from '@tablemoot/rules/moderation';
import {createOnce} from '../platform/idempotency.js';
import {singlePage} from '../platform/paging.js';
import {createRateLimit, DAY} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {blockPlayer, listBlocked, unblockPlayer} from './blocks.js';
import {fileReport} from './reports.js';

const REPORTS_A_DAY = 50;

export default {
  routes(app, {db}) {
    const limitReports = createRateLimit(db, {
      name: 'reports',
      uses: REPORTS_A_DAY,
      seconds: DAY,
      message: `You can send ${REPORTS_A_DAY} reports a day. Try again tomorrow.`,
    });

    app.get('/api/blocks', async ({user}) =>
      singlePage(await listBlocked(db, user.id)),
    );

    app.put('/api/blocks/:id', async ({params, user}, reply) => {
      await db.transaction(tx => blockPlayer(tx, user.id, params.id));
      return reply.status(204).send();
    });

    app.delete('/api/blocks/:id', async ({params, user}, reply) => {
      await unblockPlayer(db, user.id, params.id);
      return reply.status(204).send();
    });

    app.post('/api/reports', async (request, reply) => {
      const report = parse(reportSchema, request.body);
      await limitReports(request.user.id);
      const id = await createOnce(db, request, tx =>
        fileReport(tx, request.user.id, report),
      );
      return reply.status(201).send({id});
    });
  },
};
