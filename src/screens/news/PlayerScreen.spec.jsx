import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState } from 'react-native'

import { advanceTime, createPage, renderApp } from '../../../dev/testing'
import { createTestVideoService, createVideo } from '../../../dev/testing/magazineFixtures'

const getVideoView = () => screen.getByTestId('video-view')
const emitVideoEvent = (eventName, value) => fireEvent(getVideoView(), eventName, value)
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }))

/** Opens the video from the grid. Returns the mock of the view's `seek`. */
async function openPlayer() {
  const video = createTestVideoService()
  await renderApp({
    path: 'videos',
    services: { video },
    routes: { 'GET /videos': createPage([createVideo()]), 'GET /videos/v1': createVideo() }
  })
  fireEvent.press(await screen.findByText('Race highlights'))
  await screen.findByTestId('video-view')
  emitVideoEvent('load')
  return video.seek
}

beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false))

it('plays the tapped video at once', async () => {
  await openPlayer()

  expect(getVideoView().props).toMatchObject({ url: createVideo().url, isPaused: false })
})

it('pauses on request', async () => {
  await openPlayer()

  pressButton('Pause')

  expect(getVideoView()).toHaveProp('isPaused', true)
})

it('pauses in the background', async () => {
  AppState.addEventListener.mockClear()
  await openPlayer()

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')))

  expect(getVideoView()).toHaveProp('isPaused', true)
})

it('mutes on request', async () => {
  await openPlayer()

  pressButton('Mute')

  expect(getVideoView()).toHaveProp('isMuted', true)
})

it('shows a spinner only while buffering', async () => {
  await openPlayer()

  emitVideoEvent('buffer', true)
  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen()

  emitVideoEvent('buffer', false)
  expect(screen.queryByLabelText('Loading the video')).not.toBeOnTheScreen()
})

it.each([
  ['Forward 10 seconds', 20, 30],
  ['Forward 10 seconds', 90, 95],
  ['Back 10 seconds', 4, 0]
])('%s from %d s seeks to %d s', async (buttonName, positionSec, expectedSec) => {
  const seek = await openPlayer()
  emitVideoEvent('progress', positionSec)

  pressButton(buttonName)

  expect(seek).toHaveBeenLastCalledWith(expectedSec)
})

it('replays from the start after the end', async () => {
  const seek = await openPlayer()
  emitVideoEvent('end')

  pressButton('Watch again')

  expect(seek).toHaveBeenLastCalledWith(0)
  expect(getVideoView()).toHaveProp('isPaused', false)
})

it('resumes at the same position after an error and a retry', async () => {
  const seek = await openPlayer()
  emitVideoEvent('progress', 42)
  emitVideoEvent('error')

  pressButton('Try again')
  emitVideoEvent('load')

  expect(seek).toHaveBeenLastCalledWith(42)
})

it('hides the controls during playback until a tap', async () => {
  await openPlayer()

  await advanceTime(4000)
  expect(screen.queryByRole('button', { name: 'Pause' })).not.toBeOnTheScreen()

  pressButton('Show controls')
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

it('keeps the controls for a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
  await openPlayer()

  await advanceTime(4000)

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})
