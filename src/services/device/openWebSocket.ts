import type { SocketFactory } from './core';

/** Sends `token` as a subprotocol, because proxies log URLs. */
export const openWebSocket: SocketFactory = (url, token, listeners) => {
  const socket = new WebSocket(url, ['bearer', token]);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  // An error is always followed by a close event.
  socket.onclose = () => listeners.onClose();
  return { close: () => socket.close() };
};
