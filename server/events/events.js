import {Refusal} from '@punchwell/rules/refusal';
import {Server} from 'socket.io';
import {authenticate, sessionStates} from '../accounts/sessions.js';

const RECHECK_MS = 15_000;

const personRoom = userId => `person:${userId}`;
const orgRoom = orgId => `org:${orgId}`;

function endIfOver(socket, endCode) {
  if (!endCode || !socket.connected) return;
  socket.emit('session:ended', {code: endCode});
  socket.disconnect(true);
}

/** Live updates. Phones only listen: everything that they say goes through routes. */
export function createEvents(ctx, {httpServer, socketAdapter, isSecure}) {
  const io = new Server(httpServer, {
    adapter: socketAdapter,
    serveClient: false,
    maxHttpBufferSize: 1024,
    allowRequest: (request, decide) => decide(null, isSecure(request)),
  });
  const dropListeners = [];
  let lastCheck = Promise.resolve();

  const upgraded = new Set();
  httpServer.on('upgrade', (request, connection) => {
    upgraded.add(connection.once('close', () => upgraded.delete(connection)));
  });

  const localSockets = () => [...io.sockets.sockets.values()];

  // One at a time, so that a crowd of phones reconnecting takes one database connection.
  function check(sockets) {
    if (sockets.length === 0) return undefined;
    const checkSessions = async () => {
      const ids = sockets.map(({data}) => data.sessionId);
      const states = await sessionStates(ctx, ids);
      sockets.forEach((socket, i) => endIfOver(socket, states[i].endCode));
    };
    lastCheck = lastCheck.then(checkSessions, checkSessions);
    return lastCheck;
  }

  function checkPeople(userIds) {
    const people = new Set(userIds);
    return check(localSockets().filter(({data}) => people.has(data.userId)));
  }

  io.use(async (socket, next) => {
    try {
      const {token} = socket.handshake.auth;
      const {user, session} = await authenticate(ctx, token);
      const {id: userId, orgId} = user;
      socket.data = {userId, orgId, sessionId: session.id};
      next();
    } catch (err) {
      const code = err instanceof Refusal ? err.code : 'server_error';
      if (code === 'server_error') ctx.log.error({err}, 'A socket failed');
      next(Object.assign(new Error(code), {data: {code}}));
    }
  });

  io.on('connection', socket => {
    const who = socket.data;
    socket.join([personRoom(who.userId), orgRoom(who.orgId)]);
    // Access may have ended between the handshake and now.
    ctx.jobs.background('check sockets', () => check([socket]));
    socket.on('disconnect', () =>
      dropListeners.forEach(listener =>
        ctx.jobs.background('socket dropped', () => listener(who)),
      ),
    );
  });

  io.on('recheck', userIds =>
    ctx.jobs.background('check sockets', () => checkPeople(userIds)),
  );

  // Catches expiry, and word from another server that was lost on its way.
  ctx.jobs.every('check sockets', RECHECK_MS, () => check(localSockets()));

  return {
    emit(userIds, ...event) {
      // With no rooms, socket.io would send it to everybody.
      if (userIds.length > 0) io.to(userIds.map(personRoom)).emit(...event);
    },

    emitToAll: (orgId, ...event) => void io.to(orgRoom(orgId)).emit(...event),

    /** Closes those of these people's sockets, on every server, whose sessions have ended. */
    async recheck(userIds) {
      if (userIds.length === 0) return;
      if (socketAdapter) io.serverSideEmit('recheck', userIds);
      await checkPeople(userIds);
    },

    /** Calls `listener({userId, orgId, sessionId})` whenever a socket of this server closes. */
    onSocketDrop: listener => void dropListeners.push(listener),

    /** Cuts every connection in a way that makes phones reconnect by themselves. */
    dropConnections() {
      io.engine.close();
      // A suspended phone would never answer the closing handshake.
      upgraded.forEach(connection => connection.destroy());
    },

    close: () => io.sockets.adapter.close(),
  };
}
