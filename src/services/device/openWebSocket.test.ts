import { openWebSocket } from './openWebSocket';

const SOCKET_URL = 'wss://api.keiroku.test/ws';
const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
const socket = { close: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.WebSocket = jest.fn(() => socket);
});

it('sends the token as a subprotocol and not in the URL', () => {
  openWebSocket(SOCKET_URL, 'secret-token', listeners);

  expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, ['bearer', 'secret-token']);
});

it('forwards the events of the socket', () => {
  openWebSocket(SOCKET_URL, 'secret-token', listeners);

  socket.onopen();
  socket.onmessage({ data: '{"type":"changed"}' });
  socket.onclose();

  expect(listeners.onOpen).toHaveBeenCalledTimes(1);
  expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"changed"}');
  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

it('closes the socket', () => {
  openWebSocket(SOCKET_URL, 'secret-token', listeners).close();

  expect(socket.close).toHaveBeenCalledTimes(1);
});
