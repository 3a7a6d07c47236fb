import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

/** An icon button that gets a soft disc while `isOn`, so that colour is not the only sign. */
export function ToggleButton({ isOn, role = 'checkbox', ...buttonProps }) {
  const { colors } = useTheme();
  const disc = { backgroundColor: colors.brandWash, borderRadius: radius.pill };
  return (
    <IconButton
      role={role}
      aria-checked={role === 'checkbox' ? isOn : undefined}
      color={isOn ? 'brand' : 'textMuted'}
      style={isOn && disc}
      {...buttonProps}
    />
  );
}
