import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../functions/package.json';

/**
 * Firebase uploads one directory, so the bundle inlines the domain package and leaves out only
 * what the manifest lists. Writes that manifest and returns the options for esbuild.
 */
export async function prepareFunctionsBuild(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const { name, version, engines, dependencies } = functionsManifest;
  const manifest = { name, version, private: true, main: 'index.js', engines, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: 'warning',
  };
}
