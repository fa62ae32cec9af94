import ReactNativeBlobUtil from 'react-native-blob-util'

import { deleteFile, downloadFile, getFileUri, listFiles } from './files'

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), lstat: jest.fn(), unlink: jest.fn() }
}))

const { config, fs } = ReactNativeBlobUtil

/** Starts a download over the library's task: a promise with `progress` and `cancel` methods. */
function startDownload(abortController = new AbortController()) {
  const native = {}
  const task = new Promise((resolve, reject) => {
    native.respond = (status) => resolve({ info: () => ({ status }) })
    native.fail = reject
  })
  task.cancel = () => native.fail(new Error('canceled'))
  task.progress = (reportProgress) => {
    native.reportProgress = reportProgress
    return task
  }
  config.mockReturnValue({ fetch: () => task })
  const onProgress = jest.fn()
  const { signal } = abortController
  const url = 'https://refolo.example/a.pdf'
  return {
    native,
    onProgress,
    result: downloadFile({ url, fileName: 'a.pdf', signal, onProgress })
  }
}

beforeEach(() => jest.resetAllMocks())

it('writes a download where getFileUri points', async () => {
  const { native, result } = startDownload()

  native.respond(200)
  await result

  expect(`file://${config.mock.lastCall[0].path}`).toBe(getFileUri('a.pdf'))
})

it('reports the received byte count', () => {
  const { native, onProgress } = startDownload()

  native.reportProgress(1024, 4096)

  expect(onProgress).toHaveBeenCalledWith(1024)
})

it('rejects an error status, which the library resolves', async () => {
  const { native, result } = startDownload()

  native.respond(404)

  await expect(result).rejects.toThrow('answered 404')
})

it('rejects an interrupted download', async () => {
  const { native, result } = startDownload()

  native.fail(new Error('Download interrupted.'))

  await expect(result).rejects.toThrow('interrupted')
})

it('cancels a download that receives nothing for 30 seconds', async () => {
  const { native, result } = startDownload()
  native.reportProgress(1024, 4096)

  jest.advanceTimersByTime(30_000)

  await expect(result).rejects.toThrow('canceled')
})

it('completes a slow download that keeps receiving data', async () => {
  const { native, result } = startDownload()

  for (const receivedByteCount of [1024, 2048, 4096]) {
    jest.advanceTimersByTime(20_000)
    native.reportProgress(receivedByteCount, 4096)
  }
  native.respond(200)

  await expect(result).resolves.toBeUndefined()
})

it('cancels the task when the signal aborts', async () => {
  const abortController = new AbortController()
  const { result } = startDownload(abortController)

  abortController.abort()

  await expect(result).rejects.toThrow('canceled')
})

it('starts nothing when the signal is already aborted', async () => {
  const abortController = new AbortController()
  abortController.abort()

  await expect(startDownload(abortController).result).rejects.toThrow('aborted')
  expect(config).not.toHaveBeenCalled()
})

it('lists sizes as numbers although the library returns strings', async () => {
  fs.exists.mockResolvedValue(true)
  fs.lstat.mockResolvedValue([{ filename: 'a.pdf', size: '4096', type: 'file' }])

  expect(await listFiles()).toEqual([{ fileName: 'a.pdf', byteCount: 4096 }])
})

it('lists nothing after the OS removed the directory', async () => {
  fs.exists.mockResolvedValue(false)

  expect(await listFiles()).toEqual([])
})

it('deletes a file by name', async () => {
  await deleteFile('a.pdf')

  expect(fs.unlink).toHaveBeenCalledWith('/cache/downloads/a.pdf')
})
