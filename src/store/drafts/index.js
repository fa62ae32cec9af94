export * from './draftsSlice'
