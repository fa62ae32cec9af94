export * from './mockServer'
export * from './renderApp'
export * from './timeZone'
