import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { Settings } from '../settings';

const IDS_AND_TOKENS = /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12,}/gi;

class OneLineAnAnswer extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_: unknown, req: FastifyRequest, reply: FastifyReply): void {
    const status = reply.statusCode;
    reply.log[status < 400 ? 'debug' : 'info']({ req, status, ms: Math.round(reply.elapsedTime) });
  }
}

export function loggingAt(
  level: Settings['logLevel'],
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  return {
    logController: new OneLineAnAnswer(),
    // One line an answer needs no request id to tie lines together.
    childLoggerFactory: (logger) => logger,
    logger: level !== 'silent' && {
      level,
      serializers: {
        // The route's pattern, because the address itself holds the lookup id.
        req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
        // An error's other fields can hold the raw request.
        err: ({ name, message, stack = '' }) => ({ type: name, message, stack }),
      },
      // For a library's message that quotes an address.
      hooks: { streamWrite: (line) => line.replace(IDS_AND_TOKENS, '[hidden]') },
    },
  };
}
