import path from 'node:path';

const NON_SHIPPING_DIRECTORIES = ['dev', 'e2e'];

/** Returns the absolute `sources` that must not ship, relative to `projectRoot`. */
export function findDevelopmentSources(
  sources: readonly string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source => path.relative(projectRoot, source))
    .filter(source =>
      NON_SHIPPING_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    );
}

/** Returns the root directory of each npm package that contributes one of `sources`. */
export function findPackageDirectories(sources: readonly string[]): string[] {
  const directories = sources.flatMap(
    source => source.match(/^.*\/node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(directories)];
}
