import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';

import { createBuildConfig } from '../../dev/preview/viteConfig';
import { findPythonExecutable } from '../../dev/python';

/** Builds the app once per run. Workers read the results from the environment. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  process.env.E2E_PYTHON_EXECUTABLE = findPythonExecutable();
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'farefold-build-'));
  await build(createBuildConfig(buildDirectory));
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
