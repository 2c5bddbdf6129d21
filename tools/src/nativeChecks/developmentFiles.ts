const DEVELOPMENT_PATH_PATTERN = /^(dev|tools)\/|\/test\/|\.test\.tsx?$/;

/** Each path starts at the repository's root. Dependencies may name their directories freely. */
export function findDevelopmentFiles(paths: string[]): string[] {
  return paths.filter(
    (path) => !path.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(path),
  );
}
