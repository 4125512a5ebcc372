import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

const commandFiles = await readdir('src/cli/commands');

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    ...commandFiles
      .filter(name => !name.endsWith('.test.ts'))
      .map(name => `src/cli/commands/${name}`),
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled; the others load from node_modules.
  external: Object.keys(packageJson.dependencies).filter(name => name !== '@senda/domain'),
});
