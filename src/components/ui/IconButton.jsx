import { StyleSheet } from 'react-native';
import { OverMedia, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { iconSize, layout } from '../../theme/tokens';
import { Disc } from './Disc';
import { Frosted } from './Frosted';
import { Icon } from './Icon';
import { Press } from './Press';

const TRANSPORT_FROM_SIZE = 56;

/**
 * A round button with an icon and a spoken `label`. `variant` is 'plain',
 * 'filled', 'frosted' or 'scrim' (on a picture). `size` is its diameter.
 */
export function IconButton({
  icon,
  variant = 'plain',
  size = layout.minTarget,
  glyphSize = size >= TRANSPORT_FROM_SIZE
    ? iconSize.transport
    : iconSize.regular,
  color = variant === 'filled' ? 'onBrand' : 'textMain',
  filled = false,
  ...pressProps
}) {
  const { colors } = useTheme();
  const fill = { filled: colors.brand, scrim: MEDIA_SCRIM }[variant];
  const glyph = (
    <Icon icon={icon} size={glyphSize} color={color} filled={filled} />
  );

  return (
    <Press {...pressProps}>
      <Disc size={Math.max(size, layout.minTarget)} fill={fill}>
        {variant === 'frosted' && (
          <Frosted radius={size / 2} style={StyleSheet.absoluteFill} />
        )}
        {variant === 'scrim' ? <OverMedia>{glyph}</OverMedia> : glyph}
      </Disc>
    </Press>
  );
}
