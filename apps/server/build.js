import { readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

// Each worker thread has its own entry point.
const ENTRY_POINTS = {
  main: 'src/main.ts',
  exportWorker: 'src/export/exportWorker.ts',
  extractionWorker: 'src/extraction/extractionWorker.ts',
};

// These workspaces are TypeScript source, so they are bundled. Their npm dependencies are not.
const BUNDLED_WORKSPACES = ['.', '../../packages/core', '../../packages/extraction'];

async function listNpmDependencies(workspace) {
  const { dependencies } = JSON.parse(await readFile(`${workspace}/package.json`, 'utf8'));
  return Object.keys(dependencies).filter((name) => !name.startsWith('@inventory/'));
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ENTRY_POINTS,
  outdir: OUTPUT_DIRECTORY,
  external: (await Promise.all(BUNDLED_WORKSPACES.map(listNpmDependencies))).flat(),
  bundle: true,
  // Without it, the npm dependencies of a dynamically imported module would load at start.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});
await writeFile(`${OUTPUT_DIRECTORY}/metafile.json`, JSON.stringify(metafile));
