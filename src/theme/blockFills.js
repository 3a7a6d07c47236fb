/** The colours of a channel's blocks in its week. Neighbours in a list differ most. */
export const blockFills = {
  light: [
    '#a8541f',
    '#2f6485',
    '#4a7038',
    '#964a63',
    '#846010',
    '#69497a',
    '#266b66',
    '#4d5c66',
  ],
  dark: [
    '#e09971',
    '#7fb4d6',
    '#93bd7d',
    '#dd93ac',
    '#dcbb62',
    '#b99ad0',
    '#6cc2b9',
    '#a3b2bc',
  ],
};
