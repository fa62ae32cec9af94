export * from './editionsSlice'
