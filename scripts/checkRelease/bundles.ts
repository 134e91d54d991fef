import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../support/project';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const NON_RELEASE_SOURCE = /^\/?(dev|tests|scripts)\//;

/** Exports the release entry as Hermes bytecode, and checks its size and its source files. */
export function checkBundles(outputDirectory: string): void {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    assert(bytecodeName, `platform ${platform} has no bytecode file`);
    const bytecodePath = path.join(bundleDirectory, bytecodeName);

    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bytecodePath}.map`, 'utf8'),
    );
    assert(
      sources.includes('/services/device/index.ts'),
      `sources of platform ${platform} are not relative to the project root`,
    );
    assert.deepEqual(
      sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
      [],
    );

    const { size } = statSync(bytecodePath);
    console.log(`${platform} bytecode: ${size} bytes`);
    assert(size < MAX_BYTECODE_BYTES, `bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES}`);
  }
}
