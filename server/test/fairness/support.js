/** Keeps whoever calls `pass()` waiting until `open()`, and counts their `arrivals`. */
export function createGate() {
  const gate = {arrivals: 0};
  const opened = new Promise(resolve => (gate.open = resolve));
  gate.pass = () => {
    gate.arrivals += 1;
    return opened;
  };
  return gate;
}

/** How many of the server's connections are in a transaction. */
export async function busyConnections(server) {
  const busy = await server.sql(`select from pg_stat_activity
    where datname = current_database() and application_name = 'punchwell' and xact_start is not null`);
  return busy.length;
}
