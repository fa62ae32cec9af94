import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { createTranslator } from '../i18n'
import { selectAppearance, selectLanguage } from '../store'
import { ThemeContext, THEMES } from '../styles'
import { Icon } from './Icon'

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> }

/** Provides the theme and the language that the preferences select. */
export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme()
  const appearance = useSelector(selectAppearance)
  const language = useSelector(selectLanguage)
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light
  const translator = useMemo(() => createTranslator(language), [language])

  return (
    <I18nextProvider i18n={translator}>
      <ThemeContext value={theme}>
        <PaperProvider theme={theme.paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar barStyle="light-content" />
          {children}
        </PaperProvider>
      </ThemeContext>
    </I18nextProvider>
  )
}
