/** PostScript names of the files in assets/fonts, which both platforms accept as fontFamily. */
export const FONTS = {
  body: 'Roboto-Regular',
  bodyItalic: 'Roboto-Italic',
  bodyMedium: 'Roboto-Medium',
  bodyBold: 'Roboto-Bold',
  title: 'RobotoSlab-Bold',
  numeric: 'RobotoCondensed-Regular',
  numericBold: 'RobotoCondensed-Bold'
}
