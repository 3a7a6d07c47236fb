/** A time from a phone, whose clock may run ahead, capped at the server's. */
export const notAfter = (now, claimed = now) =>
  new Date(Math.max(0, Math.min(now, new Date(claimed))));
