import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

// E2E_PORT lets several checkouts run at once, each on its own ports and database.
const apiPort = Number(process.env.E2E_PORT ?? 8100)
const previewPort = apiPort + 1
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/refolo_dev')
databaseUrl.pathname += `_e2e_${apiPort}`

export const API_URL = `http://localhost:${apiPort}`
export const PREVIEW_URL = `http://localhost:${previewPort}`
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data/e2e')
export const PYTHON_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python')

export const SERVER_ENVIRONMENT = {
  ...process.env,
  API_PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  DATABASE_URL: databaseUrl.href,
  DEV_DATA_DIRECTORY: DATA_DIRECTORY,
  PUBLIC_CACHE_SECONDS: '0',
  // Each test sends its own X-Forwarded-For address, so tests do not share rate limits.
  TRUSTED_PROXY_COUNT: '1',
  PYTHONPATH: [path.join(PROJECT_DIRECTORY, 'server'), PROJECT_DIRECTORY].join(path.delimiter),
  FLASK_APP: 'dev.server.wsgi'
}

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim()
}
