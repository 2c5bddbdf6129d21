import { resolve } from 'node:path';

/** npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD. */
export function resolveInvocationPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
