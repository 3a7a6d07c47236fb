import { LIMITS_STAMP } from '../contract/profileLimits';
import { admit } from './fake/access';
import { catalogueRoutes } from './fake/catalogue';
import { channelClockRoutes } from './fake/channelClock';
import { channelRoutes } from './fake/channels';
import { downloadRoutes } from './fake/downloads';
import { editRoutes } from './fake/edits';
import { favoriteRoutes } from './fake/favorites';
import { historyRoutes } from './fake/history';
import { importRoutes } from './fake/imports';
import { itemRoutes } from './fake/items';
import { libraryRoutes } from './fake/library';
import { liveRoutes } from './fake/live';
import { limitsStampOf, lockRoutes } from './fake/locks';
import { markRoutes } from './fake/marks';
import { musicRoutes } from './fake/music';
import { pairingRoutes } from './fake/pairing';
import { photoRoutes } from './fake/photos';
import { playbackRoutes } from './fake/playback';
import { playlistRoutes } from './fake/playlists';
import { profileRoutes } from './fake/profiles';
import { progressRoutes } from './fake/progress';
import { Refusal, refuse } from './fake/refuse';
import { answerOnce } from './fake/repeats';
import { searchRoutes } from './fake/search';
import { seedState } from './fake/seed';
import { serverRoutes } from './fake/server';
import { sourceRoutes } from './fake/sources';
import { studioRoutes } from './fake/studio';
import { subscriptionRoutes } from './fake/subscriptions';

const RESOURCES = [
  serverRoutes,
  pairingRoutes,
  profileRoutes,
  lockRoutes,
  libraryRoutes,
  itemRoutes,
  editRoutes,
  catalogueRoutes,
  progressRoutes,
  markRoutes,
  favoriteRoutes,
  historyRoutes,
  playlistRoutes,
  musicRoutes,
  photoRoutes,
  studioRoutes,
  downloadRoutes,
  searchRoutes,
  playbackRoutes,
  sourceRoutes,
  importRoutes,
  channelRoutes,
  channelClockRoutes,
  subscriptionRoutes,
  liveRoutes,
];

const toPattern = name => new RegExp(`^${name.replace(/:\w+/g, '([^/]+)')}$`);

function paramsOf(name, line) {
  const values = toPattern(name).exec(line).slice(1);
  const keys = name.match(/:\w+/g) ?? [];
  return Object.fromEntries(keys.map((key, at) => [key.slice(1), values[at]]));
}

/**
 * A small Porchlight server in memory, for the app's tests. test/contract holds
 * it to the real server's behaviour. `overrides` replace parts of its `state`.
 */
export function createFakeServer(overrides) {
  const state = { ...seedState(), ...overrides };
  const routes = [];
  const requests = [];
  const slowAnswers = [];
  let failure = null;

  /**
   * Adds or replaces a route: `route('GET /items/:id', access?, handler)`.
   * Access is 'public', 'device', 'profile' (the default) or 'owner'. The
   * handler gets `{ params, query, body, device, profile, now }`, and returns
   * the body or calls `refuse`.
   */
  function route(name, ...rest) {
    const handler = rest.pop();
    routes.unshift({ name, handler, access: rest[0] ?? 'profile' });
  }

  /**
   * Fails until `recover()`. `how` is 'unreachable', 'slow' or a status. It
   * hits the route named in `only`, or else every route but the proof, which
   * only an unreachable server stops answering.
   */
  function fail(how, { only, message = 'The server refused that.' } = {}) {
    failure = { how, only, message };
  }

  function recover() {
    failure = null;
    slowAnswers.splice(0).forEach(release => release());
  }

  function failureFor(line) {
    const isHit = failure?.only
      ? toPattern(failure.only).test(line)
      : failure?.how === 'unreachable' || line !== 'POST /server/proof';
    return isHit ? failure : null;
  }

  function answer(request) {
    const { name, access, handler } =
      routes.find(candidate => toPattern(candidate.name).test(request.line)) ??
      refuse(404, `The fake server has no route for ${request.line}.`);
    const admitted = {
      ...request,
      ...admit(state, access, request.headers),
      params: paramsOf(name, request.line),
      now: Date.now() + state.clockOffsetMs,
    };
    return answerOnce(state, request, () => handler(admitted));
  }

  /** Resolves to `{ status, body, headers }`, or to null while unreachable. */
  async function handle({ method, path, query = {}, headers = {}, ...rest }) {
    const request = { line: `${method} ${path}`, query, headers, ...rest };
    const { how, message } = failureFor(request.line) ?? {};
    if (how === 'unreachable') {
      return null;
    }
    requests.push(request);
    if (how === 'slow') {
      await new Promise(release => slowAnswers.push(release));
    }
    const stamped = () => ({ [LIMITS_STAMP]: limitsStampOf(state) });
    try {
      const body =
        typeof how === 'number' ? refuse(how, message) : await answer(request);
      return {
        status: body === undefined ? 204 : 200,
        body,
        headers: stamped(),
      };
    } catch (error) {
      if (error instanceof Refusal) {
        return {
          status: error.body.statusCode,
          body: error.body,
          headers: stamped(),
        };
      }
      throw error;
    }
  }

  /** The requests that reached a route, such as 'PUT /progress'. */
  const requestsTo = name =>
    requests.filter(({ line }) => toPattern(name).test(line));

  RESOURCES.forEach(addRoutes => addRoutes({ route, state }));
  return { state, requests, requestsTo, routes, route, fail, recover, handle };
}
