/** Prepares the database, then runs the API, the worker with its scheduler, and Expo. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';

import concurrently from 'concurrently';

const isPhone = process.argv.includes('--phone');
const apiPort = Number(process.env.API_PORT ?? 8000);
const env = {
  ...process.env,
  API_PORT: String(apiPort),
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

function runManagementCommand(name: string): void {
  const { status } = spawnSync('.venv/bin/python', ['manage.py', name], {
    cwd: 'server',
    env,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (!existsSync('server/.venv')) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}

mkdirSync('.data', { recursive: true });
runManagementCommand('prepare_database');
runManagementCommand('seed_demo');

// A phone reaches the API over the local network; the browser preview needs only loopback.
const apiHost = isPhone ? '0.0.0.0' : '127.0.0.1';
const appArguments = isPhone ? '--dev-client dev/phone' : 'dev';
const appUrl = `http://localhost:${apiPort + 1}`;

console.log(
  `${isPhone ? 'Metro' : 'App'}: ${appUrl}\nBack office: http://localhost:${apiPort}/admin/`,
);
console.log('Demo accounts: see dev/README.md');

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      env,
      command: `.venv/bin/uvicorn config.asgi:application --reload --host ${apiHost} --port ${apiPort}`,
    },
    {
      name: 'worker',
      cwd: 'server',
      env,
      command: '.venv/bin/celery --quiet --app config worker --pool solo',
    },
    {
      name: 'scheduler',
      cwd: 'server',
      env,
      command: '.venv/bin/celery --quiet --app config beat --schedule ../.data/celerybeat-schedule',
    },
    {
      name: 'app',
      env: { EXPO_PUBLIC_API_PORT: String(apiPort) },
      command: `expo start --port ${apiPort + 1} ${appArguments}`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
