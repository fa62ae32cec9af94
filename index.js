import './src/polyfills'

import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { nativeServices } from './src/services/native'

nativeServices.crashReporter.startReporting()

const ReleaseApp = () => <App services={nativeServices} />

AppRegistry.registerComponent(appName, () => ReleaseApp)
