import { isLoopback } from '../http/homeNetwork';
import { describeCaller } from '../http/caller';

const PAGE_HEADERS = {
  'Cache-Control': 'no-cache',
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' data:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
    'trusted-types lit-html',
  ].join('; '),
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
  'X-Frame-Options': 'DENY',
};

// After DNS rebinding, the Host header still names the other site, so it is checked.
// Any port is allowed, since an SSH tunnel may start at any.
const isAddressedToLoopback = ({ hostname = '' }) =>
  isLoopback(hostname.toLowerCase().replace(/^\[|\]$/g, ''));

// A link from another site is refused too, or it could open the page that invites a phone.
function isFromAnotherSite({ headers }) {
  const ownOrigin = `http://${headers.host}`;
  const { origin = ownOrigin, 'sec-fetch-site': site = 'none' } = headers;
  return origin !== ownOrigin || !['same-origin', 'none'].includes(site);
}

function refusalOf(request) {
  if (!isAddressedToLoopback(request) || !describeCaller(request).isAtHome) {
    return "The console opens only at 127.0.0.1 or localhost, on the server's computer or through an SSH tunnel.";
  }
  if (isFromAnotherSite(request)) {
    return "Another site's page cannot open the console. Type its address into a new tab.";
  }
  return null;
}

/** Middleware that admits the console's own page, and programs on this computer. */
export function onlyThisComputer(request, response, next) {
  response.set(PAGE_HEADERS);
  const message = refusalOf(request);
  if (message) {
    response.status(403).json({ statusCode: 403, message });
  } else {
    next();
  }
}
