import {
  dateOptionSchema,
  dateVoteSchema,
  finalizeSchema,
  planChangesSchema,
  planSchema,
  tableGameSchema,
} from '@tablemoot/rules/planning';
import {requireMember} from '../groups/membership.js';
import {createOnce} from '../platform/idempotency.js';
import {createRateLimit, DAY} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {findPlan, lockPlan, requireCreator, requireOpen} from './access.js';
import {addDates, removeDate, voteOnDate} from './dates.js';
import {finalizePlan} from './finalize.js';
import {
  approveGame,
  assignTable,
  sendHostCollection,
  removeGame,
  shareHostCollection,
  suggestGame,
} from './games.js';
import {listPlans, readPlan} from './present.js';
import {cancelPlan, openPlan, updatePlan} from './sessions.js';

const PLANS_A_DAY = 50;

export function planningRoutes(app, {db}) {
  const countPlan = createRateLimit(db, {
    name: 'plans',
    uses: PLANS_A_DAY,
    seconds: DAY,
    message: `You can open ${PLANS_A_DAY} plans a day.`,
  });

  // Every change answers with the plan as it then stands.
  const changing = work => async request => {
    await db.transaction(tx => work(tx, request));
    return readPlan(db, request.params.id, request.user.id);
  };
  const asMember = work =>
    changing(async (tx, {params, user, body}) => {
      const plan = await lockPlan(tx, params.id, user.id);
      requireOpen(plan);
      await work(tx, plan, {...params, userId: user.id, body});
    });
  const asCreator = work =>
    asMember((tx, plan, input) => {
      requireCreator(plan);
      return work(tx, plan, input);
    });

  app.get('/api/groups/:id/plans', async ({params, query, user}) => {
    await requireMember(db, params.id, user.id);
    return listPlans(db, params.id, query);
  });

  app.post('/api/groups/:id/plans', async (request, reply) => {
    const {params, user} = request;
    const fields = parse(planSchema, request.body);
    await countPlan(user.id);
    const id = await createOnce(db, request, tx =>
      openPlan(tx, params.id, user, fields),
    );
    reply.status(201);
    return readPlan(db, id, user.id);
  });

  app.get('/api/plans/:id', ({params, user}) =>
    readPlan(db, params.id, user.id),
  );
  app.patch(
    '/api/plans/:id',
    asCreator((tx, plan, {body}) =>
      updatePlan(tx, plan, plan.creator, parse(planChangesSchema, body)),
    ),
  );
  app.post(
    '/api/plans/:id/finalize',
    changing((tx, {params, user, body}) =>
      finalizePlan(tx, params.id, user, parse(finalizeSchema, body)),
    ),
  );
  app.post(
    '/api/plans/:id/cancel',
    changing(async (tx, {params, user}) =>
      cancelPlan(tx, await lockPlan(tx, params.id, user.id), user),
    ),
  );

  app.post(
    '/api/plans/:id/dates',
    asCreator((tx, plan, {body}) => {
      const {localStart} = parse(dateOptionSchema, body);
      return addDates(tx, plan.id, [localStart], 'localStart');
    }),
  );
  app.delete(
    '/api/plans/:id/dates/:dateId',
    asCreator((tx, plan, {dateId}) => removeDate(tx, plan, dateId)),
  );
  app.put(
    '/api/plans/:id/dates/:dateId/vote',
    asMember((tx, plan, input) =>
      voteOnDate(tx, plan, {...input, ...parse(dateVoteSchema, input.body)}),
    ),
  );
  app.delete(
    '/api/plans/:id/dates/:dateId/vote',
    asMember((tx, plan, input) =>
      voteOnDate(tx, plan, {...input, value: null}),
    ),
  );

  app.put('/api/plans/:id/games/:gameId', asMember(suggestGame));
  app.delete('/api/plans/:id/games/:gameId', asMember(removeGame));
  const setApproval = approves =>
    asMember((tx, plan, input) => approveGame(tx, plan, {...input, approves}));
  app.put('/api/plans/:id/games/:gameId/approval', setApproval(true));
  app.delete('/api/plans/:id/games/:gameId/approval', setApproval(false));
  app.put(
    '/api/plans/:id/tables/:index',
    asCreator((tx, plan, {index, body}) =>
      assignTable(tx, plan, parse(tableGameSchema, {...body, index})),
    ),
  );

  app.get('/api/plans/:id/host-collection', async ({params, user}, reply) =>
    sendHostCollection(reply, db, await findPlan(db, params.id, user.id)),
  );
  const setSharing = isShared =>
    asMember((tx, plan) => shareHostCollection(tx, plan, isShared));
  app.put('/api/plans/:id/host-collection', setSharing(true));
  app.delete('/api/plans/:id/host-collection', setSharing(false));
}
