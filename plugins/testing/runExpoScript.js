const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs the Expo CLI's script `scriptName` offline and returns its standard output. */
function runExpoScript(scriptName, args, workingDirectory = PROJECT_ROOT) {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', scriptName);
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

module.exports = { PROJECT_ROOT, runExpoScript };
