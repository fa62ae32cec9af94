import { MODAL_OPTIONS } from '../../ui'
import { BlockedUsersScreen } from './BlockedUsersScreen'
import { ReportScreen } from './ReportScreen'

export { useModerationActions } from './useModerationActions'

export const moderationRoutes = {
  Report: { screen: ReportScreen, linking: 'report/:targetType/:targetId', options: MODAL_OPTIONS },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked-users' }
}
