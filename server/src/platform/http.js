import Fastify, {LogController} from 'fastify';
import {notFound, Refusal, toRefusal} from './errors.js';
import {checkPathParameters} from './validation.js';

const BODY_LIMIT_BYTES = 100_000;

// URLs hold invite codes and positions, and error messages can quote rows or
// mailboxes, so the log gets route patterns, error codes and stack frames only.
const serializers = {
  err: error => ({
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    message: error.message?.replace(/\S+@\S+|: ".*/gs, '[hidden]'),
    frames: error.stack?.match(/(?<=^\s+at ).*/gm),
  }),
};

const describeSize = bytes =>
  bytes >= 1e6 ? `${Math.floor(bytes / 1e6)} MB` : `${bytes / 1e3} kB`;

function explain(error, request) {
  if (error.statusCode === 413) {
    const limit = describeSize(request.routeOptions.bodyLimit);
    return new Refusal(
      413,
      'too_large',
      `That is larger than the limit of ${limit}.`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'invalid_input', error.message);
  }
  return toRefusal(error, request.log);
}

function refuse(error, request, reply) {
  const refusal = explain(error, request);
  reply.status(refusal.status).send({error: refusal.toJSON()});
}

export function createHttpApp({logLevel, trustProxy}, logStream) {
  const app = Fastify({
    logger: {level: logLevel, serializers, stream: logStream},
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy,
    frameworkErrors: refuse,
  });

  // Clients often label a DELETE as JSON and send nothing.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  app.addHook('preValidation', (request, _reply, done) => {
    checkPathParameters(request.params);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= 500 ? 'error' : 'debug';
    if (app.log.isLevelEnabled(level)) {
      const {method, routeOptions} = request;
      request.log[level](
        {
          method,
          route: routeOptions.url,
          status: reply.statusCode,
          ms: reply.elapsedTime,
        },
        'request',
      );
    }
    done();
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) =>
    refuse(notFound('route'), request, reply),
  );
  return app;
}
