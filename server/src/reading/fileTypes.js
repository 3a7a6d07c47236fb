import { extensionOf } from './paths';

const EXTENSIONS = {
  video:
    '3g2 3gp asf avi divx dv f4v flv m2t m2ts m4v mk3d mkv mod mov mp4 mpeg mpg mts mxf ogm ogv qt rm rmvb tod ts vob webm wmv wtv xvid',
  audio:
    'aac ac3 aif aifc aiff ape caf dsf flac m4a m4b mka mp2 mp3 mpc oga ogg opus tta wav wma wv',
  picture: 'avif gif heic heif hif jfif jpe jpeg jpg png tif tiff webp',
  rawVideo: 'braw crm nev r3d',
  rawFrame: 'ari arx dng',
  subtitle: 'ass idx smi srt ssa sub sup vtt',
  lyrics: 'lrc',
};

const TYPE_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([type, extensions]) =>
    extensions.split(' ').map(extension => [extension, type]),
  ),
);

/** One of the types above, or undefined. */
export const fileTypeOf = path => TYPE_BY_EXTENSION.get(extensionOf(path));
