export * from './mockServer'
export * from './renderApp'
