const STYLE_TAGS = 'a|b|i|u|em|strong|span|font|div|sub|sup|color';
const STYLE_TAG = new RegExp(`^(?:${STYLE_TAGS})$`);
const MARKUP = new RegExp(
  `</?(?:${STYLE_TAGS})(?: [^<>=]*=[^<>]*)?>|\\[/?(?:b|i|color[^[\\]]*)\\]`,
  'gi',
);
const LINE_BREAK = /<br ?\/?>|<\/?p>|\[CR\]/gi;

export const isStyleTag = name => STYLE_TAG.test(name);

/** A plot may be styled with HTML, or with Kodi's own tags in square brackets. */
export const withoutMarkup = text =>
  text?.replace(LINE_BREAK, '\n').replace(MARKUP, '');
