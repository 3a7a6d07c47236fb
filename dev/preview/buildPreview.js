import { build } from 'vite';
import { createViteConfig } from './viteConfig';

/** Bundles the app into `outDir`. One build serves any server. */
export async function buildPreview(outDir) {
  await build({
    ...createViteConfig(),
    build: {
      outDir,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
    },
  });
}
