import { readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

// Each worker thread has its own entry point.
const ENTRY_POINTS = {
  main: 'src/main.ts',
  claimWorker: 'src/export/claimWorker.ts',
  csvWorker: 'src/export/csvWorker.ts',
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
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});
await writeFile(`${OUTPUT_DIRECTORY}/metafile.json`, JSON.stringify(metafile));
