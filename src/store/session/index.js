export * from './actions'
export * from './sessionSlice'
