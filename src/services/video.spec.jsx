import { render } from '@testing-library/react-native'
import Video from 'react-native-video'

import { VideoView } from './video'

jest.mock('react-native-video', () => jest.fn(() => null))

const VIDEO_URL = 'https://refolo.example/a.mp4'
const SOURCE_ERROR = { errorCode: '22001', errorString: 'ERROR_CODE_IO_NETWORK_CONNECTION_FAILED' }

function renderVideo(props) {
  render(<VideoView url={VIDEO_URL} {...props} />)
  return Video.mock.lastCall[0]
}

it('passes the URL and the playback state', () => {
  expect(renderVideo({ isPaused: true, isMuted: false })).toMatchObject({
    source: { uri: VIDEO_URL },
    paused: true,
    muted: false
  })
})

it.each([
  ['onLoad', { duration: 95, currentTime: 0 }, 'onLoad', []],
  ['onProgress', { currentTime: 5.2, playableDuration: 30 }, 'onProgress', [5.2]],
  ['onBuffer', { isBuffering: true }, 'onBuffer', [true]],
  ['onAudioBecomingNoisy', undefined, 'onInterrupt', []],
  ['onEnd', undefined, 'onEnd', []],
  ['onError', { error: SOURCE_ERROR }, 'onError', [SOURCE_ERROR]]
])('translates %s', (libraryEventName, payload, handlerName, expectedArguments) => {
  const handler = jest.fn()

  renderVideo({ [handlerName]: handler })[libraryEventName](payload)

  expect(handler).toHaveBeenCalledWith(...expectedArguments)
})
