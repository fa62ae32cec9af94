import * as config from './config'
import * as crashReporter from './crashReporter'
import * as datePicker from './datePicker'
import * as files from './files'
import * as keychain from './keychain'
import * as location from './location'
import * as maps from './maps'
import * as pdf from './pdf'
import * as photos from './photos'
import * as push from './push'
import * as realtime from './realtime'
import * as sharing from './sharing'
import * as splashScreen from './splashScreen'
import * as video from './video'

/** The adapters of the native-only libraries. Only entry points import this module. */
export const nativeServices = {
  config,
  crashReporter,
  datePicker,
  files,
  keychain,
  location,
  maps,
  pdf,
  photos,
  push,
  realtime,
  sharing,
  splashScreen,
  video
}
