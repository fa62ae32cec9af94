import { MODAL_OPTIONS } from '../../ui'
import { ReportConditionsScreen } from './ReportConditionsScreen'

export { ConditionReportList } from './ConditionReportList'

export const conditionsRoutes = {
  ReportConditions: {
    screen: ReportConditionsScreen,
    linking: 'spots/:spotId/report',
    options: MODAL_OPTIONS
  }
}
