import once from 'lodash/once';

/** What people call a zone's time, such as "Eastern Time". */
const nameOf = timeZone =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(part => part.type === 'timeZoneName').value;

/** Every zone as `{ id, name }`. A phone can name its own zone, but can't list the others. */
export const allTimeZones = once(() =>
  Intl.supportedValuesOf('timeZone').map(id => ({ id, name: nameOf(id) })),
);
