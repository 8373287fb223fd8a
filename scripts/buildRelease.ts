import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { prepareFunctionsBuild } from './buildFunctions';
import { EXPO_ENVIRONMENT, runProcess, runScript } from './processes';

/** The source maps list every file that went into a bundle. */
async function assertNoDevSources(outputDirectory: string): Promise<void> {
  const mapNames = (await readdir(outputDirectory, { recursive: true })).filter((name) =>
    name.endsWith('.map'),
  );
  if (mapNames.length === 0)
    throw new Error(`outputDirectory ${outputDirectory} has no source map to check`);
  for (const mapName of mapNames) {
    const { sources } = JSON.parse(await readFile(path.join(outputDirectory, mapName), 'utf8')) as {
      sources: string[];
    };
    const devSource = sources.find((source) => /^[./]*(dev|tests)\//.test(source));
    if (devSource) throw new Error(`production bundle ${mapName} contains ${devSource}`);
  }
}

runScript(async () => {
  await build(await prepareFunctionsBuild('functions/src/index.ts', 'functions/dist'));
  await assertNoDevSources('functions/dist');

  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  await runProcess(
    'expo',
    ['export', ...platformArguments, '--source-maps', ...bytecodeArguments],
    EXPO_ENVIRONMENT,
  );
  await assertNoDevSources('dist');
  console.log('Built dist/ and functions/dist/. Neither contains development code.');
});
