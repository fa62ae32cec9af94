// Prepares the development database, then runs every development process until Ctrl-C.
import concurrently from 'concurrently'

import { PYTHON_ENVIRONMENT, PYTHON_PATH, runPythonModule } from './python.mjs'

// Anyone who reaches this server can sign in with the fixed code, so it defaults to loopback.
const apiHost = process.env.API_HOST ?? '127.0.0.1'
const apiPort = process.env.API_PORT ?? 8000
const dataDirectory = process.env.DEV_DATA_DIRECTORY ?? '.data/dev'
const python = `"${PYTHON_PATH}" -m`
const celery = `${python} celery --quiet --app dev.server.wsgi:celery`

const COMMAND_BY_NAME = {
  api: `${python} gunicorn --config server/gunicorn.conf.py --bind ${apiHost}:${apiPort} --reload --graceful-timeout 1 dev.server.wsgi:app`,
  worker: `${celery} worker --pool solo`,
  beat: `${celery} beat --schedule ${dataDirectory}/beat-schedule`,
  stations: `${python} flask simulate`,
  metro: 'react-native start --no-interactive',
  preview: 'vite --config dev/preview/vite.config.mjs'
}

runPythonModule(['flask', 'prepare-database'])

const { result } = concurrently(
  Object.entries(COMMAND_BY_NAME).map(([name, command]) => ({
    name,
    command,
    env: PYTHON_ENVIRONMENT
  })),
  { killOthersOn: ['failure'], prefixColors: 'auto' }
)
result.catch(() => {
  process.exitCode = 1
})
