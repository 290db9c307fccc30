import { spawn } from 'node:child_process';

/** Starts Expo's dev server on the preview, with no account, telemetry or downloads. */
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
const command = [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--localhost'];

spawn(process.execPath, [...command, ...process.argv.slice(2)], { env, stdio: 'inherit' }).on(
  'exit',
  code => process.exit(code),
);
