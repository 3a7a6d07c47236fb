import fs from 'node:fs';
import { bearerTokenOf, digestOf, newToken } from '../access/secrets';
import { ensureSecretFile } from '../core/secretFile';
import { SetupError } from '../core/setupError';

const SECRET_FILE = 'console-secret';

const REFUSAL = {
  statusCode: 403,
  code: 'secretNeeded',
  message: `The console needs its secret. It is in the address that the server prints as it starts, and in the file ${SECRET_FILE} in its data folder.`,
};

/** Only an account that may read the data folder can learn this. */
export function readConsoleSecret(config) {
  const file = config.dataPath(SECRET_FILE);
  try {
    ensureSecretFile(file, newToken);
    return fs.readFileSync(file, 'utf8').trim();
  } catch ({ code }) {
    throw new SetupError(
      `Can't read the console's secret ${file} (${code}). Delete that file, and a new one is made.`,
    );
  }
}

/**
 * Middleware that admits only calls that carry the secret: as a bearer token or,
 * since a picture or a download can send no header, as `?secret=`. A cookie would
 * not do, because a browser sends it to every other port of the computer too.
 */
export const onlyWithSecret = secret => (request, response, next) => {
  const given = bearerTokenOf(request) ?? request.query.secret;
  if (given && digestOf(String(given)) === digestOf(secret)) {
    next();
  } else {
    response.status(REFUSAL.statusCode).json(REFUSAL);
  }
};
