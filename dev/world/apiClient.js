const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** The API as one person calls it. A call gives the answer's body, or throws its refusal. */
export function createApiClient(url, token) {
  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const answer = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text;
    if (!response.ok) {
      const {status} = response;
      throw Object.assign(new Error(`${method} ${path}: ${status} ${text}`), {
        status,
        code: answer.code,
        details: answer.details,
      });
    }
    return answer;
  }

  return Object.fromEntries(
    METHODS.map(name => [
      name,
      (path, body) => call(name.toUpperCase(), path, body),
    ]),
  );
}
