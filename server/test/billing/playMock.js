import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {after} from 'node:test';
import Fastify from 'fastify';
import {jwtVerify} from 'jose';

const PURCHASES = '/androidpublisher/v3/applications/app.tablemoot/purchases';

/** Google's token endpoint and the two Play calls, on loopback. */
export async function startPlayMock() {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const accessToken = randomUUID();
  const play = {subscriptions: new Map(), isDown: false};
  const app = Fastify({forceCloseConnections: true});
  after(() => app.close());

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (_request, body) => new URLSearchParams(body),
  );
  app.post('/token', async ({body}) => {
    await jwtVerify(body.get('assertion'), publicKey, {
      issuer: play.serviceAccount.client_email,
      audience: play.serviceAccount.token_uri,
    });
    return {access_token: accessToken, expires_in: 3599};
  });

  const withSubscription = answer => (request, reply) => {
    if (play.isDown) return reply.status(503).send();
    if (request.headers.authorization !== `Bearer ${accessToken}`)
      return reply.status(401).send();
    const subscription = play.subscriptions.get(request.params.token);
    return subscription
      ? reply.send(answer(subscription))
      : reply.status(404).send();
  };
  app.get(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    withSubscription(subscription => subscription),
  );
  app.post(
    `${PURCHASES}/subscriptions/:product/tokens/:token(^[^:]+)::acknowledge`,
    withSubscription(subscription => {
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    }),
  );

  play.apiUrl = await app.listen({host: '127.0.0.1', port: 0});
  play.serviceAccount = {
    client_email: 'billing@example.test',
    private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
    token_uri: `${play.apiUrl}/token`,
  };
  return play;
}
