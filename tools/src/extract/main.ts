import { parseArgs } from 'node:util';

import { resolveInvocationPath } from '../invocationPath';
import { extractFile } from './extractFile';

const { positionals: filePaths, values } = parseArgs({
  allowPositionals: true,
  options: { item: { type: 'boolean', default: false } },
});
const mode = values.item ? 'item' : 'receipt';
if (filePaths.length === 0) {
  console.error('Usage: npm run extract -- [--item] FILE...');
  process.exitCode = 1;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(await extractFile(resolveInvocationPath(filePath), mode)));
  } catch (error) {
    // An empty array keeps each later result on the line of its file.
    console.log('[]');
    console.error(`${filePath}: ${String(error)}`);
    process.exitCode = 1;
  }
}
