import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { createPurses, type Purses } from '../rules/purses';
import { Refusal } from '../rules/refusal';
import type { Storage } from '../rules/storage';
import type { Settings } from '../settings';
import { createAllowances } from './allowances';
import { addCrewApp, opensScreen } from './crewApp';
import { sendError } from './errors';
import { loggingAt } from './logging';
import { addPurseRoutes } from './purseRoutes';

/** Long enough for 2 MB at 56 kbit/s. */
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

export interface Relay {
  app: FastifyInstance;
  purses: Purses;
}

export async function buildRelay(
  storage: Storage,
  settings: Settings,
  now?: () => number,
): Promise<Relay> {
  const purses = createPurses(storage, settings, now);
  const app = fastify({
    ...loggingAt(settings.logLevel),
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An overlong id should reach its route, which can say what is wrong with it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: (error, _, reply) => void sendError(error, reply),
  });

  await app.register(cors, {
    origin: '*',
    methods: 'GET, PUT, DELETE',
    allowedHeaders: 'Authorization, Content-Type, If-None-Match, X-Version',
    exposedHeaders: 'ETag, Last-Modified, Retry-After, X-Version',
    maxAge: 24 * 60 * 60,
  });

  const allowances = await createAllowances(app, settings);
  app.addHook('onRequest', allowances.requests.spend);
  app.setErrorHandler(async (error, request, reply) => {
    try {
      if (error instanceof Refusal && error.details.isGuess)
        await allowances.guesses.spend(request);
    } catch (tooMany) {
      return sendError(tooMany, reply);
    }
    return sendError(error, reply);
  });

  addPurseRoutes(app, purses, allowances, settings);
  app.get('/health', async (_, reply) => {
    await storage.ping();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  const hasCrewApp = await addCrewApp(app, settings);
  app.setNotFoundHandler((request, reply) =>
    hasCrewApp && opensScreen(request)
      ? reply.sendFile('index.html')
      : sendError(new Refusal('no-such-call'), reply),
  );

  return { app, purses };
}
