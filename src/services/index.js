export * from './ServicesContext'
