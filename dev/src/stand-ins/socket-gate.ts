import type { Socket, SocketEvents } from '@tuckloft/core/link/network-parts';

/** Lets a stand-in refuse new sockets and close the open ones. */
export interface SocketGate {
  /** Calls `openSocket`, unless the gate is blocked: then the socket fails as a refused one does. */
  guardSocket<Events extends SocketEvents<never>, Result extends Socket<never>>(
    events: Events,
    openSocket: (events: Events) => Result,
  ): Result | typeof FAILED_SOCKET;
  setBlocked(isBlocked: boolean): void;
}

const rejectAsBlocked = () => Promise.reject(new Error('socket is blocked by a stand-in'));

/** Has the methods of every kind of socket, so it can stand for any of them. */
const FAILED_SOCKET = {
  send() {},
  close() {},
  createOffer: rejectAsBlocked,
  acceptOffer: rejectAsBlocked,
  acceptAnswer: rejectAsBlocked,
  getLocalSdp: () => undefined,
};

export function createSocketGate(): SocketGate {
  const closers = new Set<() => void>();
  let isBlocked = false;

  return {
    guardSocket(events, openSocket) {
      if (isBlocked) {
        queueMicrotask(events.onClose);
        return FAILED_SOCKET;
      }
      const socket = openSocket({ ...events, onClose: closeSocket });
      closers.add(closeSocket);
      return socket;

      function closeSocket(): void {
        if (!closers.delete(closeSocket)) return;
        socket.close();
        events.onClose();
      }
    },
    setBlocked(value) {
      isBlocked = value;
      if (isBlocked) for (const closeSocket of [...closers]) closeSocket();
    },
  };
}
