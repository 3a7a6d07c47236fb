/**
 * What to say when the server answers but refuses this phone. Transport.js
 * explains each case.
 */
export const OBSTACLES = {
  waiting: {
    title: 'Waiting to be confirmed',
    advice: name =>
      `${name} was restored from a backup. Ask the owner to confirm this phone, under Devices on the server's console or on their own phone. Your downloads play meanwhile.`,
  },
  replaced: {
    title: 'Your server has started afresh',
    advice: name =>
      `${name} no longer has your household's data. Ask the owner to restore a backup on its console, and this phone carries on. Your downloads play meanwhile. If it is meant to be new, sign out and connect again.`,
  },
};
