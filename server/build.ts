import { build } from 'esbuild';
import packageJson from './package.json';

// Workspace packages are TypeScript source, so they are bundled. The server's libraries are not.
const libraries = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@laneworth/'),
);

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: [...libraries, 'yaml'],
});
