import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const PREVIEW_DIRECTORY_URL = new URL('../../preview/', import.meta.url);

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts Metro, which serves the app to a browser. */
export function startPreviewProcess(apiUrl: string, port: string): ChildProcess {
  const expoCliPath = createRequire(PREVIEW_DIRECTORY_URL).resolve('expo/bin/cli');
  const expoArguments = ['start', '--web', '--localhost', '--port', port];
  const previewProcess = spawn(process.execPath, [expoCliPath, ...expoArguments], {
    cwd: PREVIEW_DIRECTORY_URL,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    // Attached to a terminal, Expo would clear the screen and handle Ctrl-C itself.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  previewProcess.stdout.pipe(process.stdout);
  return previewProcess;
}
