export * from './offlineCacheSlice'
