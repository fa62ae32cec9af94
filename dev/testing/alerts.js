export const TEST_ALERT = {
  id: 'alert1',
  userId: 'member1',
  spotId: 'pellaro',
  spotName: 'Punta Pellaro',
  minKn: 15,
  maxKn: 28,
  directions: ['N', 'NNE', 'NNW'],
  activeDays: [0, 5, 6],
  fromHour: 7,
  toHour: 21,
  enabled: true,
  lastFiredAt: null
}

export const createAlerts = (alertCount) =>
  Array.from({ length: alertCount }, (_, index) => ({ ...TEST_ALERT, id: `alert${index}` }))
