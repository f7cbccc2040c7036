import {codeRequestSchema, signInSchema} from '@tablemoot/rules/accounts';
import {sql} from '../platform/database.js';
import {forgetOldIdempotencyKeys} from '../platform/idempotency.js';
import {createRateLimit, DAY, HOUR} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {findOrCreateAccount} from '../users/accounts.js';
import {forgetExpiredCodes, redeemCode, sendCode} from './codes.js';
import {closeSession, openSession} from './sessions.js';

const CODES_A_DAY = 20;
// Roomy enough for a full game shop on one Wi-Fi, resends included.
const CODES_AN_HOUR_BY_NETWORK = 2000;

export default {
  publicRoutes(app, context) {
    const {db} = context;
    const limitByEmail = createRateLimit(db, {
      name: 'codes',
      uses: CODES_A_DAY,
      seconds: DAY,
      message: `You can ask for ${CODES_A_DAY} sign-in codes a day. Try again tomorrow.`,
    });
    const limitByNetwork = createRateLimit(db, {
      name: 'network-codes',
      uses: CODES_AN_HOUR_BY_NETWORK,
      seconds: HOUR,
      message: `One network can ask for ${CODES_AN_HOUR_BY_NETWORK} sign-in codes an hour. Try again later.`,
    });

    app.post('/api/auth/codes', async (request, reply) => {
      const {email} = parse(codeRequestSchema, request.body);
      await limitByNetwork(request.ip);
      await limitByEmail(email);
      await sendCode(context, email);
      return reply.status(204).send();
    });

    app.post('/api/auth/sessions', async request => {
      const {email, code} = parse(signInSchema, request.body);
      await redeemCode(db, {email, code});
      const user = await findOrCreateAccount(db, email);
      return {token: await openSession(db, user.id), user};
    });
  },

  routes(app, {db}) {
    app.delete('/api/auth/sessions/current', async (request, reply) => {
      await db.transaction(tx => closeSession(tx, request.user.tokenHash));
      return reply.status(204).send();
    });
  },

  jobs: {
    async forgetExpiredSecrets(_payload, {db}) {
      await forgetExpiredCodes(db);
      await forgetOldIdempotencyKeys(db);
    },
  },
  schedule: {forgetExpiredSecrets: '17 * * * *'},

  eraseUser: (tx, user) =>
    tx.run(sql`
      DELETE FROM sign_in_codes
      WHERE email = (SELECT email FROM users WHERE id = ${user.id})`),
};
