/** Such as "Europe/London". It is asked afresh each time, since a phone travels. */
export const phoneTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
