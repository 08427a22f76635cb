import {REFUSALS} from '@punchwell/rules/refusal';
import {io} from 'socket.io-client';

/** The live connection. Listeners outlast its closing and opening. */
export function createSocket({baseUrl, getToken, onTokenRefused}) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: send => send({token: getToken()}),
  });

  socket.on('session:ended', ({code}) => onTokenRefused(code));
  socket.on('connect_error', ({data}) => {
    if (REFUSALS[data?.code]?.status === 401) {
      onTokenRefused(data.code);
    }
  });

  return {
    open: () => socket.active || socket.connect(),
    close: () => socket.disconnect(),
    isOpen: () => socket.connected,

    /** Returns the function that stops listening. */
    on(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
  };
}
