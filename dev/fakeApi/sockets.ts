import type { SocketListeners } from '../../src/services/device/core';
import type { Account, FakeState, Socket } from './FakeState';

/** As with a real socket, no listener is called before this function returns. */
export function connectSocket(
  state: FakeState,
  token: string,
  listeners: SocketListeners,
  isReachable: boolean,
): Socket {
  const emitEvent = (listener: () => void): void => void Promise.resolve().then(listener);
  const socket: Socket = {
    token,
    send: (text) => emitEvent(() => listeners.onMessage(text)),
    close() {
      if (state.sockets.delete(socket)) {
        emitEvent(listeners.onClose);
      }
    },
  };
  state.sockets.add(socket);

  const account = state.sessionsByToken.get(token)?.account;
  if (isReachable && account && !account.isDeleted) {
    emitEvent(listeners.onOpen);
  } else {
    socket.close();
  }
  return socket;
}

export function listSockets(state: FakeState, account: Account): Socket[] {
  return [...state.sockets].filter(
    ({ token }) => state.sessionsByToken.get(token)?.account === account,
  );
}

export function notifyChange(state: FakeState, account: Account): void {
  listSockets(state, account).forEach(({ send }) => send(JSON.stringify({ type: 'changed' })));
}
