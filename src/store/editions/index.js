export * from './actions'
export * from './editionsSlice'
