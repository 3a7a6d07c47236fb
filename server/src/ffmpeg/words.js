/** Splits fixed arguments, written as on a command line. Never use it on a path. */
export const words = text => text.split(' ');
