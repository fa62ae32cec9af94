export * from './runtimeSlice'
export * from './watchDevice'
