export * from './fonts'
export * from './ThemeContext'
export * from './themes'
