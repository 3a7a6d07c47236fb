import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import User from 'lucide-react-native/icons/user';
import { aboutKind } from '../../../contract/kinds';
import { initialOf } from '../../../contract/wording/formatText';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const ICON_OF_MEDIA = { video: Film, audio: Music, picture: Image };

function iconOf(kind) {
  const { media, holds } = aboutKind(kind);
  return ICON_OF_MEDIA[media ?? aboutKind(holds).media] ?? User;
}

/** The first letter of an item's title or, if it has none, an icon of its kind. */
export function Initial({ item, size, color }) {
  const initial = initialOf(item.title);
  if (!initial) {
    return (
      <Icon
        icon={iconOf(item.kind)}
        size={size * 0.8}
        color={color}
        strokeWidth={1.4}
      />
    );
  }
  return (
    <Txt
      aria-hidden
      variant="displaySmall"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.3 }}
    >
      {initial}
    </Txt>
  );
}
