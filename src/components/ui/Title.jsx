import { Txt } from './Txt';

const LONG_FROM_CHARS = 40;
// Chinese, Japanese and Korean characters are about two letters wide.
const WIDE = /[\u2e80-\ud7af]/g;

/** A page's title. A long one is set smaller, so that what follows stays in view. */
export function Title({ text, variant = 'displaySmall', align }) {
  const isLong = text?.replace(WIDE, '__').length >= LONG_FROM_CHARS;
  return (
    <Txt
      role="heading"
      variant={isLong ? 'headingMedium' : variant}
      align={align}
    >
      {text}
    </Txt>
  );
}
