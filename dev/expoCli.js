import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(new URL('./preview', import.meta.url));
export const MOBILE_PROJECT_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));

const EXPO_CLI_PATH = createRequire(`${MOBILE_PROJECT_DIRECTORY}/`).resolve('expo/bin/cli');
// Without these variables the CLI calls Expo's servers and opens a browser.
const LOCAL_ONLY_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI in `directory`, and returns the child process. */
export function spawnExpo(commandArguments, { directory, environment, stdout = 'inherit' }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: directory,
    env: { ...process.env, ...LOCAL_ONLY_ENVIRONMENT, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
}
