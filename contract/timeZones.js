// Node still lists these zones under names that their cities have given up.
const RENAMED = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

/** "America/New_York" gives "New York". */
export function cityOf(timeZone) {
  const city = timeZone.split('/').pop().replaceAll('_', ' ');
  return RENAMED[city] ?? city;
}
