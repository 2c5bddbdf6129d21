import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveRepositoryPath } from './repositoryPath';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs `executable` offline and resolves to its output. Rejects on a non-zero exit code. */
export async function runExpoCli(
  executable: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  projectDirectory: string,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    resolveRepositoryPath(`node_modules/.bin/${executable}`),
    commandArguments,
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  return stdout;
}
