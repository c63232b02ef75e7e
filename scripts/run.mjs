// Installs the workspace, then hands the arguments to pnpm, so that Node and npm are enough.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const { packageManager } = JSON.parse(readFileSync('package.json', 'utf8'));

// Expo CLI and Turborepo call home unless told not to.
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  ...process.env,
};

for (const args of [['install', '--frozen-lockfile'], process.argv.slice(2)]) {
  const { status } = spawnSync('npx', ['--yes', packageManager, ...args], {
    env,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
