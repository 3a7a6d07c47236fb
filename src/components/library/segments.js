/** The Library's segments, in order. Each lists one kind of item in that kind's shape. */
export const segments = [
  { label: 'Movies', kind: 'movie', defaultSort: 'title' },
  { label: 'TV', kind: 'series', defaultSort: 'title' },
  { label: 'Home videos', kind: 'homevideo', defaultSort: 'added' },
];
