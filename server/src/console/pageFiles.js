import path from 'node:path';
import express from 'express';
import kebabCase from 'lodash/kebabCase';
import { themes } from '../../../src/theme/themes';
import { projectPath } from '../core/projectPath';

// Node resolves to the package's node/ folder; the browser's files are above it.
const LIT_HTML = path.resolve(require.resolve('lit-html'), '../..');

/** The app's wording, which the page imports from /app/. These import only each other. */
export const APP_MODULES = [
  'lib/describeDevice',
  'lib/describeRemoval',
  'lib/describeSource',
  'lib/itemKinds',
  'lib/subscriptionTypes',
  'utils/formatBytes',
  'utils/formatText',
];

const colorsOf = ({ colors }) =>
  Object.entries(colors)
    .map(([name, color]) => `--${kebabCase(name)}: ${color};`)
    .join(' ');

const COLORS_CSS = `
  :root { ${colorsOf(themes.linen)} }
  @media (prefers-color-scheme: dark) {
    :root { ${colorsOf(themes.lamplight)} }
  }`;

/** Serves the page, with the app's own colours, font and wording. */
export function pageFiles() {
  const router = express.Router();
  router.get('/styles/colors.css', (request, response) =>
    response.type('css').send(COLORS_CSS),
  );
  for (const name of APP_MODULES) {
    router.get(`/app/${name}`, (request, response) =>
      response.sendFile(`src/${name}.js`, { root: projectPath() }),
    );
  }
  router.use('/fonts', express.static(projectPath('assets/fonts')));
  router.use('/lit-html', express.static(LIT_HTML));
  router.use(express.static(projectPath('server/src/console/page')));
  return router;
}
