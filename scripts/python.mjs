import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname)
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server')
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python')
export const PYTHON_ENVIRONMENT = {
  ...process.env,
  PYTHONPATH: [SERVER_DIRECTORY, PROJECT_DIRECTORY].join(path.delimiter),
  FLASK_APP: 'dev.server.wsgi'
}

/** Runs a module from the server's virtual environment, and exits with its status on failure. */
export function runPythonModule(moduleArguments, options = {}) {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are missing. Run: poetry -C server install")
    process.exit(1)
  }
  const { status, stdout } = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    env: PYTHON_ENVIRONMENT,
    stdio: 'inherit',
    encoding: 'utf8',
    ...options
  })
  if (status !== 0) process.exit(status ?? 1)
  return stdout
}
