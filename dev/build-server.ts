import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

/** Compiles the server and the operator's tool into `server/dist`. Libraries stay in `node_modules`. */
export const buildServer = () =>
  build({
    absWorkingDir: fileURLToPath(new URL('../server', import.meta.url)),
    entryPoints: ['src/main.ts', 'src/ops.ts'],
    outdir: 'dist',
    bundle: true,
    packages: 'external',
    alias: { '@family/core': '../core/src/index.ts' },
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
