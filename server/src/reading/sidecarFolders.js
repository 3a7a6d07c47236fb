// Folders whose files go with the media in the folder above.

/** Kodi keeps actors' portraits here. It is listed, but holds no items. */
export const isActorsFolder = name => name === '.actors';

export const isSubtitleFolder = name => /^sub(?:title)?s?$/i.test(name);

export const isProxyFolder = name => /^prox(?:y|ies)$/i.test(name);

export const isSidecarFolder = name =>
  isActorsFolder(name) || isSubtitleFolder(name) || isProxyFolder(name);
