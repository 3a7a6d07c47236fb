/** A name that nothing else has. It can be guessed, so it is no secret. */
export const uniqueId = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
