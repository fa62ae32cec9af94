export * from './regionSlice'
