import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { resolveRepositoryPath } from '../repositoryPath';
import { findDevelopmentFiles } from './developmentFiles';

/** Each path starts at the repository's root. */
function assertProductionSources(sourcePaths: string[], entryPath: string): void {
  // If the bundler changed its path format, findDevelopmentFiles would match nothing.
  assert(sourcePaths.includes(entryPath), `The bundle's sources lack entryPath=${entryPath}`);

  const developmentPaths = findDevelopmentFiles(sourcePaths);
  assert(
    developmentPaths.length === 0,
    `The bundle contains development files: ${developmentPaths.join(', ')}`,
  );
}

export async function checkAppBundle(platform: 'ios' | 'android'): Promise<void> {
  const directory = resolveRepositoryPath(`apps/mobile/dist/_expo/static/js/${platform}`);
  const sourceMapName = (await readdir(directory)).find((name) => name.endsWith('.hbc.map'));
  assert(sourceMapName, `No Hermes source map in directory=${directory}`);

  const sourceMapText = await readFile(path.join(directory, sourceMapName), 'utf8');
  const { sources } = JSON.parse(sourceMapText) as { sources: string[] };
  const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
  assertProductionSources(sourcePaths, 'apps/mobile/index.ts');
}

export async function checkServerBundle(): Promise<void> {
  const metafilePath = resolveRepositoryPath('apps/server/dist/metafile.json');
  const { inputs } = JSON.parse(await readFile(metafilePath, 'utf8')) as { inputs: object };
  const sourcePaths = Object.keys(inputs).map((input) => path.posix.join('apps/server', input));
  assertProductionSources(sourcePaths, 'apps/server/src/main.ts');
}
