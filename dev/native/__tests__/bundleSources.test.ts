import {
  findDevelopmentSources,
  findPackageDirectories,
} from '../bundleSources';

test.each(['dev/fake-api/users.ts', 'e2e/fixtures.ts'])(
  '%s is development code',
  source => {
    expect(findDevelopmentSources([`/app/${source}`], '/app')).toEqual([
      source,
    ]);
  },
);

test('a directory named dev elsewhere in the path is not development code', () => {
  const sources = [
    '/home/dev/app/src/services/device/types.ts',
    '/home/dev/app/node_modules/library/dev/index.js',
  ];

  expect(findDevelopmentSources(sources, '/home/dev/app')).toEqual([]);
});

test('each scoped, unscoped and nested package is listed once', () => {
  const sources = [
    '/app/index.js',
    '/app/node_modules/axios/index.js',
    '/app/node_modules/axios/lib/core.js',
    '/app/node_modules/@scope/name/index.js',
    '/app/node_modules/outer/node_modules/inner/index.js',
  ];

  expect(findPackageDirectories(sources)).toEqual([
    '/app/node_modules/axios',
    '/app/node_modules/@scope/name',
    '/app/node_modules/outer/node_modules/inner',
  ]);
});
