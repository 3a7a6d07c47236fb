/** A unique id. It can be guessed, so never use it as a secret. */
export const uniqueId = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
