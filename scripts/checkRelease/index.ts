import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './bundles';
import { checkNativeProjects } from './nativeProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cupel-release-'));
try {
  checkBundles(path.join(temporaryDirectory, 'bundles'));
  checkNativeProjects(path.join(temporaryDirectory, 'project'));
  console.log('Release checks passed.');
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
