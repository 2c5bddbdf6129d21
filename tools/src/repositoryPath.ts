import { fileURLToPath } from 'node:url';

/** Returns the absolute path of `relativePath`, which starts at the repository's root. */
export function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}
