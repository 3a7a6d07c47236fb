import { NestFactory } from '@nestjs/core';
import { Log } from '../core/log';
import { ErrorsFilter } from './errors.filter';
import { validationPipe } from './validation';

const MAX_BODY = '2mb';
// Longer than a phone keeps an idle connection, so that the phone closes first.
const KEEP_ALIVE_MS = 6 * 60_000;

// Cutting text to a length can halve an emoji, which PostgreSQL's JSON refuses.
const mendText = (key, value) =>
  typeof value === 'string' ? value.toWellFormed() : value;

/** A Nest application with the project's limits, validation and errors. */
export async function createHttpApp(rootModule) {
  const app = await NestFactory.create(rootModule, {
    abortOnError: false,
    bodyParser: false,
    forceCloseConnections: true,
    logger: false,
  });
  app.disable('x-powered-by');
  app.use((request, response, next) => {
    response.set('X-Content-Type-Options', 'nosniff');
    next();
  });
  app.useBodyParser('json', { limit: MAX_BODY, reviver: mendText });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorsFilter(app.get(Log)));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  return app;
}
