import '../src/polyfills'

import { AppRegistry } from 'react-native'

import { name as appName } from '../app.json'
import { App } from '../src/App'
import { nativeServices } from '../src/services/native'
import * as crashReporter from './fakes/crashReporter'
import * as push from './fakes/push'

const services = { ...nativeServices, crashReporter, push }

const DebugApp = () => <App services={services} />

AppRegistry.registerComponent(appName, () => DebugApp)
