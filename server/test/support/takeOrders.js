/**
 * Lets a Jest test command a server on PostgreSQL. That runs in a process of its own, because Jest
 * can't load the migrations. Each order is called with the server and the message's input.
 */
export function takeOrders(starting, orders) {
  const all = {
    url: server => server.url,
    setTime: (server, time) => server.clock.set(time),
    list: (server, ...query) => server.store.list(...query),
    ...orders,
  };
  process.on('message', async ({id, order, input}) => {
    process.send({id, answer: await all[order](await starting, ...input)});
  });
  process.on('disconnect', async () => (await starting).close());
}
