import { Txt } from './Txt';

const LONG_FROM_CHARS = 40;

/** A page's title. A long one is set smaller, so that what follows stays in view. */
export function Title({ text, variant = 'displaySmall', align }) {
  const isLong = text?.length >= LONG_FROM_CHARS;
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
