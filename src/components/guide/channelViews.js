/** The two ways to see some channels, as options for a switch. */
export const CHANNEL_VIEWS = [
  { value: 'now', label: 'On now' },
  { value: 'guide', label: 'Guide' },
];
