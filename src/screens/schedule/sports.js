export const ICON_BY_SPORT = {
  sailing: 'sail-boat',
  kitesurf: 'kitesurfing',
  windsurf: 'surfing',
  diving: 'diving-scuba',
  wingfoil: 'weather-windy',
  cycling: 'bike',
  other: 'flag-variant'
}

export const SPORTS = Object.keys(ICON_BY_SPORT)
