const NAME = 'secret';

const readSecret = () => localStorage.getItem(NAME) ?? '';

export const keepSecret = secret => localStorage.setItem(NAME, secret);

/** Keeps the secret of the address that the server printed, and takes it off the screen. */
export function takeSecretFromAddress() {
  const secret = new URLSearchParams(location.search).get(NAME);
  if (secret) {
    keepSecret(secret);
    history.replaceState(null, '', `/${location.hash}`);
  }
}

/** An address of the console's that works with no header. */
export const withSecret = (path, params) =>
  `${path}?${new URLSearchParams({ ...params, [NAME]: readSecret() })}`;
