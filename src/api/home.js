import dayjs from 'dayjs';

/** `{ featured, rows: [{ id, title, items }], hasSources }` for the phone's date. */
export function fetchHome(client, { signal }) {
  const params = { today: dayjs().format('YYYY-MM-DD') };
  return client.get('home', { params, signal });
}
