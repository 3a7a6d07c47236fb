// Draws every icon and launch picture into android/ and ios/:
//   node dev/run.js dev/icons/drawIcons.js
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { projectPath } from '../../server/src/core/projectPath';
import { LIT, NIGHT, NIGHT_DISC, SILHOUETTE, toSvg } from './lantern';

const MIPMAPS = 'android/app/src/main/res/mipmap-xxxhdpi';
const DRAWABLES = 'android/app/src/main/res/drawable-xxxhdpi';
const IOS = 'ios/Porchlight/Images.xcassets';

const round = sizePx => ({ layers: [NIGHT_DISC, LIT], span: 80, sizePx });
const adaptive = layer => ({ layers: [layer], span: 108, sizePx: 432 });

const PICTURES = {
  [`${MIPMAPS}/ic_launcher.png`]: round(192),
  [`${MIPMAPS}/ic_launcher_background.png`]: adaptive(NIGHT),
  [`${MIPMAPS}/ic_launcher_foreground.png`]: adaptive(LIT),
  [`${MIPMAPS}/ic_launcher_monochrome.png`]: adaptive(SILHOUETTE),
  [`${DRAWABLES}/ic_notification.png`]: {
    layers: [SILHOUETTE],
    span: 60,
    sizePx: 96,
  },
  [`${DRAWABLES}/launch_lantern.png`]: round(576),
  [`${IOS}/LaunchLantern.imageset/lantern@2x.png`]: round(288),
  [`${IOS}/LaunchLantern.imageset/lantern@3x.png`]: round(432),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: {
    layers: [NIGHT, LIT],
    span: 78,
    sizePx: 1024,
    isOpaque: true,
  },
};

async function draw([file, picture]) {
  const target = projectPath(file);
  await mkdir(path.dirname(target), { recursive: true });
  await sharp(Buffer.from(toSvg(picture)))
    .flatten(Boolean(picture.isOpaque))
    .png({ compressionLevel: 9 })
    .toFile(target);
}

Promise.all(Object.entries(PICTURES).map(draw));
