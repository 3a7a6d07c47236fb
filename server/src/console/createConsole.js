import { createHttpApp } from '../http/createHttpApp';
import { ConsoleModule } from './console.module';
import { onlyWithSecret } from './consoleSecret';
import { onlyThisComputer } from './onlyThisComputer';
import { pageFiles } from './pageFiles';

/**
 * The console: a page and its routes, in a Nest app apart from the running
 * `api`, so that nothing which reaches the API's port can reach them.
 */
export async function createConsole(api, secret) {
  const app = await createHttpApp(ConsoleModule.beside(api));
  app.use(onlyThisComputer, pageFiles());
  app.use('/api', onlyWithSecret(secret));
  app.setGlobalPrefix('api');
  return app.init();
}
