import { MODAL_OPTIONS } from '../../ui'
import { AboutScreen } from './AboutScreen'
import { AccountScreen } from './AccountScreen'
import { DeleteAccountScreen } from './DeleteAccountScreen'
import { EditNameScreen } from './EditNameScreen'
import { LicenseScreen } from './LicenseScreen'
import { LicensesScreen } from './LicensesScreen'
import { PreferencesScreen } from './PreferencesScreen'
import { SignInScreen } from './SignInScreen'

export { AccountSync } from './AccountSync'
export { MySpaceScreen } from './MySpaceScreen'

export const accountRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in', options: MODAL_OPTIONS },
  Preferences: { screen: PreferencesScreen, linking: 'preferences' },
  Account: { screen: AccountScreen, linking: 'account' },
  EditName: { screen: EditNameScreen, linking: 'account/name', options: MODAL_OPTIONS },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'account/delete' },
  About: { screen: AboutScreen, linking: 'about' },
  Licenses: { screen: LicensesScreen, linking: 'licenses' },
  License: { screen: LicenseScreen, linking: 'licenses/:name' }
}
