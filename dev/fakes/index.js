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
import * as sharing from './sharing'
import * as splashScreen from './splashScreen'
import * as video from './video'

/** Stand-ins with the same exports as the adapters in src/services. */
export const fakeServices = {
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
  sharing,
  splashScreen,
  video
}
