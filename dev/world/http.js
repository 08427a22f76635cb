import {Buffer} from 'node:buffer';

/** A multipart body. A Buffer becomes a JPEG file. */
export function form(fields) {
  const data = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      if (Buffer.isBuffer(value)) {
        data.append(name, new Blob([value], {type: 'image/jpeg'}), 'photo.jpg');
      } else if (value !== undefined) {
        data.append(name, value);
      }
    }
  }
  return data;
}

// By name, since under Jest there is more than one `Object`.
const isJson = body => ['Array', 'Object'].includes(body?.constructor.name);

/** Calls the API over HTTP. Every call gives `{status, body, headers}`, a refusal too. */
export function createHttpClient(url, token, sharedHeaders) {
  const caller = method => async (path, body, extraHeaders) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson(body) && {'content-type': 'application/json'}),
        ...sharedHeaders,
        ...extraHeaders,
      },
      body: isJson(body) ? JSON.stringify(body) : body,
    });
    const {status, headers} = response;
    const type = headers.get('content-type') ?? 'text/plain';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.startsWith('text/') ? bytes.toString() : bytes;
    const answer = type.includes('json') ? JSON.parse(content) : content;
    return {status, headers, body: answer};
  };

  return {
    get: (path, query, headers) =>
      caller('GET')(
        query ? `${path}?${new URLSearchParams(query)}` : path,
        undefined,
        headers,
      ),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}
