export const COLUMN_WIDTH = 30
export const CHART_HEIGHT = 112
export const ROW_HEIGHT = 22
export const SPEED_ROW_HEIGHT = 24
export const CELL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 }

/** The rows under the gusts. Each appears when the forecast has its `field`. */
export const OPTIONAL_ROWS = [
  {
    field: 'airTempC',
    nameKey: 'wind.forecast.air',
    descriptionKey: 'wind.forecast.airDescription',
    decimalCount: 0,
    suffix: '°'
  },
  {
    field: 'waveHeightM',
    nameKey: 'wind.forecast.waves',
    descriptionKey: 'wind.forecast.wavesDescription',
    decimalCount: 1,
    suffix: ''
  }
]
