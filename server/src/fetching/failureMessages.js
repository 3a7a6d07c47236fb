const REASON_BY_CODE = [
  [
    /^(ENOTFOUND|EAI_)/,
    "can't be found. Check the address and the server's internet connection",
  ],
  [/^ECONNREFUSED$/, 'refused the connection. Check the address and its port'],
  [
    /^E(HOST|NET)UNREACH$/,
    "can't be reached. Check the server's internet connection",
  ],
  [/^(ETIMEDOUT|ECONNABORTED|TimeoutError)$/, 'took too long to answer'],
  [/CERT|SIGNATURE/, "has a certificate that can't be trusted"],
  [
    /^(EPROTO|ERR_SSL)/,
    "can't make a secure connection. Try the address with http://",
  ],
  [/^(HPE_|Z_|ERR__ERROR)/, "sent an answer that can't be read"],
];

const REASON_BY_STATUS = {
  401: 'asks for a name and password, or refused the ones in the address',
  403: 'refused to let this server in',
  404: 'has nothing at that address',
  410: 'says that it has been removed for good',
  429: 'is getting too many requests. Try again later',
};

/** Why a connection failed, in words that name only the host. */
export function connectionMessage(error, { host }) {
  const code = error.name === 'TimeoutError' ? error.name : error.code;
  const [, reason = 'broke off the connection'] =
    REASON_BY_CODE.find(([pattern]) => pattern.test(code)) ?? [];
  return `${host} ${reason}.`;
}

/** The same for an HTTP refusal. */
export function statusMessage(status, { host }) {
  const reason = REASON_BY_STATUS[status] ?? 'answered with an error';
  return `${host} ${reason} (${status}).`;
}
