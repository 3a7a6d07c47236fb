import { noAnswer } from '../api/ApiError';

/**
 * Calls the server for one profile's downloads. They carry on while the Profile
 * picker shows, since the server keeps their profile open until they are done.
 */
export function clientFor(owner, { client, session, transport }) {
  function canCall() {
    const { server, profile, grantedProfileId } = session.get();
    return (
      server?.id === owner.serverId &&
      (profile?.id ?? grantedProfileId) === owner.profileId &&
      transport.get().link !== 'offline'
    );
  }

  const call = method => async (path, options) => {
    if (!canCall()) {
      throw noAnswer('offline');
    }
    const headers = { 'X-Profile-Id': owner.profileId };
    return client[method](path, { ...options, headers });
  };

  return {
    canCall,
    get: call('get'),
    post: call('post'),
    delete: call('delete'),
    addressOf: client.addressOf,
  };
}
