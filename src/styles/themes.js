import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
import { create } from 'twrnc'

import { FONTS } from './fonts'
import tokens from './tokens.json'

const FONT_SIZE_NAMES = ['xs', 'sm', 'base', 'lg', 'xl', '2xl', '3xl']
const LINE_HEIGHTS = [16, 20, 22, 24, 28, 36, 62]

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)

function toTailwindScale(values, formatValue = (value) => value) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [toKebabCase(name), formatValue(value)])
  )
}

/** Token `textMuted` becomes `text-text-muted`, `bg-text-muted` and so on. */
function createTailwind(colors) {
  const fontSize = Object.fromEntries(
    tokens.fontSizes.map((size, index) => [
      FONT_SIZE_NAMES[index],
      [`${size}px`, `${LINE_HEIGHTS[index]}px`]
    ])
  )
  return create({
    theme: {
      fontFamily: toTailwindScale(FONTS),
      fontSize,
      extend: {
        colors: toTailwindScale(colors),
        borderRadius: toTailwindScale(tokens.radius, (radius) => `${radius}px`)
      }
    }
  })
}

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.body, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface }
    }
  }
}

function createTheme(paperBaseTheme, colorTokens) {
  const colors = { ...colorTokens, scrim: 'rgba(4, 16, 22, 0.55)' }
  return {
    isDark: paperBaseTheme.dark,
    colors,
    tw: createTailwind(colors),
    paperTheme: createPaperTheme(paperBaseTheme, colors)
  }
}

export const THEMES = {
  light: createTheme(MD3LightTheme, tokens.light),
  dark: createTheme(MD3DarkTheme, tokens.dark)
}

export const WIND_BAND_COLORS = tokens.windBands
export const WARNING_LEVEL_COLORS = tokens.warningLevels
