import {createHttpClient} from './http.js';

const bodyOrThrow =
  (method, call) =>
  async (path, ...rest) => {
    const {status, body} = await call(path, ...rest);
    if (status >= 300) {
      const message = `${method} ${path}: ${status} ${JSON.stringify(body)}`;
      const {code, details} = body;
      throw Object.assign(new Error(message), {status, code, details});
    }
    return body;
  };

/** The API as one person calls it. A call gives the answer's body, or throws its refusal. */
export const createApiClient = (url, token, headers) =>
  Object.fromEntries(
    Object.entries(createHttpClient(url, token, headers)).map(
      ([name, call]) => [name, bodyOrThrow(name.toUpperCase(), call)],
    ),
  );
