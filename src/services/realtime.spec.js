import { EventEmitter } from 'node:events'
import { io } from 'socket.io-client'

import { openConnection } from './realtime'

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

function openMockConnection() {
  const socket = Object.assign(new EventEmitter(), { active: false, connect: jest.fn() })
  socket.disconnect = () => socket.emit('disconnect', 'io client disconnect')
  io.mockReturnValue(socket)
  const handlers = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized: jest.fn(),
    onMessage: jest.fn(),
    onMessageError: jest.fn()
  }
  const connection = openConnection({ url: 'https://refolo.example', token: 'token-1', handlers })
  return { socket, handlers, connection }
}

it('sends the token in the auth payload of a websocket', () => {
  openMockConnection()

  expect(io.mock.lastCall[1]).toMatchObject({
    auth: { token: 'token-1' },
    transports: ['websocket']
  })
})

it('leaves a transport failure to the backoff of Socket.IO', () => {
  const { socket } = openMockConnection()
  socket.active = true

  socket.emit('connect_error', new Error('websocket error'))
  jest.runAllTimers()

  expect(socket.connect).not.toHaveBeenCalled()
})

it.each([
  ['disconnect', 'io server disconnect'],
  ['connect_error', { data: { code: 'service_unavailable' } }]
])('retries after a %s caused by the server', (event, argument) => {
  const { socket } = openMockConnection()

  socket.emit(event, argument)
  jest.runAllTimers()

  expect(socket.connect).toHaveBeenCalledTimes(1)
})

it('reports a refused token and does not retry it', () => {
  const { socket, handlers } = openMockConnection()

  socket.emit('connect_error', { data: { code: 'unauthorized' } })
  jest.runAllTimers()

  expect(handlers.onUnauthorized).toHaveBeenCalled()
  expect(socket.connect).not.toHaveBeenCalled()
})

it('does not reconnect after close', () => {
  const { socket, connection } = openMockConnection()

  connection.close()
  jest.runAllTimers()

  expect(socket.connect).not.toHaveBeenCalled()
})
