import { BLACK, MEDIA_SCRIM, WHITE } from '../../theme/themes';

/** The parts of the `subtitleStyle` setting, and the choices for each. */
export const SUBTITLE_STYLE_PARTS = {
  size: {
    title: 'Size',
    usual: 'medium',
    options: [
      { value: 'small', label: 'Small', fontSize: 16 },
      { value: 'medium', label: 'Medium', fontSize: 20 },
      { value: 'large', label: 'Large', fontSize: 25 },
      { value: 'largest', label: 'Largest', fontSize: 31 },
    ],
  },
  color: {
    title: 'Color',
    usual: 'white',
    options: [
      { value: 'white', label: 'White', style: { color: WHITE } },
      { value: 'yellow', label: 'Yellow', style: { color: '#ffe066' } },
    ],
  },
  backing: {
    title: 'Background',
    usual: 'tinted',
    options: [
      {
        value: 'shadow',
        label: 'Shadow only',
        style: {
          textShadowColor: BLACK,
          textShadowOffset: { width: 0, height: 1 },
          textShadowRadius: 4,
        },
      },
      {
        value: 'tinted',
        label: 'Tinted',
        style: { backgroundColor: MEDIA_SCRIM },
      },
      { value: 'solid', label: 'Solid', style: { backgroundColor: BLACK } },
    ],
  },
};

/** The option that the setting holds for one part. */
export function subtitleOptionOf(subtitleStyle, part) {
  const { usual, options } = SUBTITLE_STYLE_PARTS[part];
  return options.find(({ value }) => value === (subtitleStyle[part] ?? usual));
}
