import { useTextScale } from '../../hooks/useTextScale';
import { textStyles } from '../../theme/type';
import { Txt } from '../ui/Txt';
import { inTwoLines } from './inTwoLines';

/** One line of the guide. What does not fit ends in an ellipsis. */
export const Line = textProps => (
  <Txt variant="caption" compact {...textProps} numberOfLines={1} />
);

/**
 * A `text` in up to two lines of about `width`. Each is a `Line` of its own, because
 * iOS, Android and browsers all break a word that is wider than a text of two lines.
 */
export function TwoLines({ text, width, variant = 'caption', compact = true }) {
  const scale = useTextScale(compact ? 'compact' : 'content');
  const fontSize = textStyles[variant].fontSize * scale;
  return inTwoLines(text, width / fontSize).map((line, lineNo) => (
    <Line key={lineNo} variant={variant} compact={compact}>
      {line}
    </Line>
  ));
}
