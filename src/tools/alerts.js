export const MAX_ALERT_COUNT = 10
