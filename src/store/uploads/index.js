export * from './uploadPhoto'
