// Prepares the development database, then runs the API, the worker and Expo.
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { concurrently } = require('concurrently');

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const API_URL = 'http://localhost:8000';

function prepareDatabase() {
  const { error, status, stdout } = spawnSync(
    'poetry',
    ['run', 'python', '-m', 'dev.prepare'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  if (error) {
    console.error('Cannot run Poetry. Install it and add it to PATH.');
  }
  if (status !== 0) {
    process.exit(1);
  }
  return stdout;
}

function printAddresses(testLogins) {
  console.log(`
App in a browser:  http://localhost:8081
App on a phone:    scan the QR code with Expo Go, on the same network
API:               ${API_URL}
Admin:             ${API_URL}/admin
Sign-in codes:     ${API_URL}/dev/inbox

${testLogins}`);
}

function startProcesses() {
  return concurrently(
    [
      {
        name: 'api',
        // Phones connect over the network, so the debugger stays off.
        command:
          'poetry run flask --app dev.app run --host 0.0.0.0 --port 8000 --reload --no-debugger',
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'worker',
        command:
          'poetry run celery --quiet --app dev.worker worker --beat --schedule instance/beat-schedule --concurrency 1',
        cwd: SERVER_DIRECTORY,
      },
      // Raw mode leaves Expo the terminal, for its QR code and key commands.
      { name: 'expo', command: 'expo start dev --port 8081', raw: true },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' }
  ).result;
}

printAddresses(prepareDatabase());
startProcesses().catch(() => {
  process.exitCode = 1;
});
