import { TEST_UTC_OFFSETS } from './timeZone'

export const TEST_REGION = {
  name: 'Test Strait',
  timeZone: 'Europe/Rome',
  utcOffsets: TEST_UTC_OFFSETS,
  bounds: { south: 37.92, west: 15.42, north: 38.33, east: 15.85 },
  publisher: { name: 'Test Publisher', email: 'editor@example.org', address: '1 Harbour Road' },
  publicUrl: 'https://refolo.example',
  isPushAvailable: true
}

export const createPage = (items, nextCursor = null) => ({ items, nextCursor })

export function createErrorResponse(status, code, details = {}) {
  return Response.json({ code, message: code, details }, { status })
}

/**
 * Replaces `fetch`. `routes` maps 'METHOD /path' to a JSON body, or to a function that takes
 * `{ params, body, headers }` and returns a body or a Response. Other paths answer 404.
 * Returns `{ routes, requests }`; a test may change `routes` at any time.
 */
export function mockServer(routes = {}) {
  const server = { routes: { 'GET /region': TEST_REGION, ...routes }, requests: [] }
  globalThis.fetch = async (fetchRequest) => {
    const url = new URL(fetchRequest.url)
    const bodyText = await fetchRequest.text()
    const request = {
      route: `${fetchRequest.method} ${url.pathname}`,
      params: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(fetchRequest.headers),
      body: bodyText ? JSON.parse(bodyText) : undefined
    }
    server.requests.push(request)
    const handler = server.routes[request.route] ?? createErrorResponse(404, 'not_found')
    const result = typeof handler === 'function' ? await handler(request) : handler
    return result instanceof Response ? result.clone() : Response.json(result ?? {})
  }
  return server
}
