import { createContext, useContext } from 'react'

import { THEMES } from './themes'

export const ThemeContext = createContext(THEMES.light)

/** Returns `{ tw, colors, isDark }` for the current appearance. */
export const useTheme = () => useContext(ThemeContext)
