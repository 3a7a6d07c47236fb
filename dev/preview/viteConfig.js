import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { projectPath } from '../../server/src/core/projectPath';

// Libraries keep their browser halves in `.web.js` files.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];

export function createViteConfig({ serverUrl } = {}) {
  return {
    configFile: false,
    root: projectPath('dev/preview'),
    cacheDir: projectPath('node_modules/.vite'),
    logLevel: 'error',
    plugins: [worklets(), react(), serverAddress(serverUrl)],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        plugins: [worklets()],
      },
    },
  };
}

/** Reanimated learns what an animation depends on from its Babel plugin. */
function worklets() {
  return {
    name: 'porchlight:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.jsx?$/,
          exclude:
            /node_modules\/(?!react-native-(draggable-flatlist|gesture-handler)\/)/,
        },
        code: /useAnimated[A-Z]\w+\)?\(|useDerivedValue\)?\(/,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code, map };
      },
    },
  };
}

/** Tells the page which server its discovery stand-in should look for. */
function serverAddress(serverUrl = null) {
  function addRoute({ middlewares }) {
    middlewares.use('/preview.json', (request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ serverUrl }));
    });
  }
  return {
    name: 'porchlight:server-address',
    configureServer: addRoute,
  };
}
