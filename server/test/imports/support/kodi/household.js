export const ADA = { id: '0', name: 'Ada' };
export const MIA = { id: '3', name: 'Mia & Zoë' };
export const EVENING = Date.parse('2019-03-09T21:00:00-07:00');

export const by = ({ id }, { key }, fields) => ({
  accountId: id,
  itemKey: key,
  ...fields,
});

export const whoWatchedWhat = ({ viewings, titleOf }) =>
  viewings.map(({ accountId, itemKey }) => [accountId, titleOf(itemKey)]);
