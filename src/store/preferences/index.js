export * from './preferencesSlice'
