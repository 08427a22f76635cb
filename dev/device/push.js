/** A PushGateway that keeps its tokens in memory and delivers nothing. */
export function createPushGateway() {
  const tokens = new Set();
  return {
    register: async token => void tokens.add(token),
    unregister: async () => tokens.clear(),
    tokens,
  };
}
