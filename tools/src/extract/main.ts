import { resolveInvocationPath } from '../invocationPath';
import { extractFile } from './extractFile';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run extract -- FILE...');
  process.exitCode = 1;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(await extractFile(resolveInvocationPath(filePath))));
  } catch (error) {
    // An empty array keeps each later result on the line of its file.
    console.log('[]');
    console.error(`${filePath}: ${String(error)}`);
    process.exitCode = 1;
  }
}
