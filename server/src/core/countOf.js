/** Such as "1 episode" or "3,000 episodes". */
export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
