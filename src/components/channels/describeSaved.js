/** Says where to find a channel that has just been saved. */
export const describeSaved = ({ name, number, isParked }) =>
  isParked ? `${name} is parked` : `${name} is on channel ${number}`;
