// The app's own code and pictures are on the phone, so they load with no signal too.
const isServer = ({pathname}) => !/^\/(app$|preview\/)/.test(pathname);

/** The link between one phone and the server: its requests and its socket. */
export async function createNetwork(context) {
  const sockets = new Set();
  const requests = new Set();
  let blocked = false;

  context.on('request', request => requests.add(request));
  context.on('requestfinished', request => requests.delete(request));
  context.on('requestfailed', request => requests.delete(request));

  await context.routeWebSocket(isServer, socket => {
    if (blocked) {
      return socket.close();
    }
    sockets.add(socket.connectToServer()).add(socket);
  });

  return {
    isIdle: () => requests.size === 0,
    /** Requests that a reload cuts off never report their end. */
    forgetRequests: () => requests.clear(),
    async block() {
      blocked = true;
      await context.route(isServer, route =>
        route.abort('internetdisconnected'),
      );
      await Promise.all([...sockets].map(socket => socket.close()));
      sockets.clear();
    },
    async unblock() {
      blocked = false;
      await context.unroute(isServer);
    },
  };
}
