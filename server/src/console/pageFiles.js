import path from 'node:path';
import express from 'express';
import kebabCase from 'lodash/kebabCase';
import { COLORS } from '../../../contract/colors';
import { projectPath } from '../core/projectPath';

// Node resolves to the package's node/ folder; the browser's files are above it.
const LIT_HTML = path.resolve(require.resolve('lit-html'), '../..');
const LUCIDE = projectPath('node_modules/lucide/dist/esm');

const cssOf = colors =>
  Object.entries(colors)
    .map(([name, color]) => `--${kebabCase(name)}: ${color};`)
    .join(' ');

const COLORS_CSS = `
  :root { ${cssOf(COLORS.linen)} }
  @media (prefers-color-scheme: dark) {
    :root { ${cssOf(COLORS.lamplight)} }
  }`;

/** Serves the page, with the colours, font and wording that it shares with the app. */
export function pageFiles() {
  const router = express.Router();
  router.get('/styles/colors.css', (request, response) =>
    response.type('css').send(COLORS_CSS),
  );
  router.get('/contract/kinds', (request, response) =>
    response.sendFile('contract/kinds.js', { root: projectPath() }),
  );
  router.use(
    '/contract/wording',
    express.static(projectPath('contract/wording'), { extensions: ['js'] }),
  );
  router.use('/fonts', express.static(projectPath('assets/fonts')));
  router.use('/lit-html', express.static(LIT_HTML));
  router.use('/lucide', express.static(LUCIDE));
  router.use(express.static(projectPath('server/src/console/page')));
  return router;
}
