export const hostOf = address => new URL(address).host;
