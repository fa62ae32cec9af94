import { execFile } from 'node:child_process'
import { randomInt, randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'

import { API_URL, DATA_DIRECTORY, PYTHON_PATH, SERVER_ENVIRONMENT } from './environment'

export const SIGN_IN_CODE = '123456'

const createClientAddress = () => `2001:db8::${randomInt(0xffff).toString(16)}`

/** Calls the API as `session`, or as a visitor. Returns the JSON body; throws unless 2xx. */
export async function callApi(method, requestPath, { session, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData)
  const response = await fetch(`${API_URL}${requestPath}`, {
    method,
    headers: {
      'X-Forwarded-For': createClientAddress(),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` })
    },
    body: isJson ? JSON.stringify(body) : body
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${requestPath} answered ${response.status}: ${text}`)
  return text ? JSON.parse(text) : undefined
}

const sessionByEmail = new Map()

/** Returns `{ token, user }` for `email`, signing in once per test worker. */
export async function getSession(email) {
  if (!sessionByEmail.has(email)) {
    await callApi('POST', '/auth/code', { body: { email } })
    const body = { email, code: SIGN_IN_CODE }
    sessionByEmail.set(email, await callApi('POST', '/auth/verify', { body }))
  }
  return sessionByEmail.get(email)
}

/** Registers a member with a finished profile and no content. Returns `{ token, user }`. */
export async function createMember(displayName = 'Test Member') {
  const session = await getSession(`${randomUUID()}@refolo.test`)
  const user = await callApi('PATCH', '/me', { session, body: { displayName, acceptTerms: true } })
  return { ...session, user }
}

export function runFlask(...flaskArguments) {
  return promisify(execFile)(PYTHON_PATH, ['-m', 'flask', ...flaskArguments], {
    env: SERVER_ENVIRONMENT
  })
}

/** Returns what the server's fake sender recorded; `logName` is 'push' or 'mail'. */
export function readSendLog(logName) {
  const logPath = path.join(DATA_DIRECTORY, `${logName}.jsonl`)
  if (!existsSync(logPath)) return []
  return readFileSync(logPath, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
}
