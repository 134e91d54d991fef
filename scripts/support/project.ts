import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Runs the Expo CLI without network access. Throws if it exits with a non-zero code. */
export function runExpo(args: string[], workingDirectory = PROJECT_DIRECTORY): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
