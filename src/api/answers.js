import {REFUSALS} from '@punchwell/rules/refusal';

// A proxy or a Wi-Fi portal may answer in the server's place, with any status and any body.

/** The server puts its time on every answer. */
const isFromServer = ({headers}) => Boolean(headers.get('Server-Time'));

const typeOf = ({headers}) => headers.get('Content-Type')?.split(';')[0];

/** Whether a successful answer is the server's own, and empty or of the media type asked for. */
export const isAnswerOf = (type, response) =>
  isFromServer(response) &&
  (response.status === 204 || typeOf(response) === type);

/** The file in an answer, as the share sheet takes it, under the server's name for it. */
export const fileIn = async response => ({
  name: response.headers
    .get('Content-Disposition')
    .match(/filename="(.+?)"/)[1],
  type: typeOf(response),
  content: await response.arrayBuffer(),
});

/** The server's refusal in a failed answer, or null if something else sent it. */
export async function refusalIn(response) {
  const body = await response.json().catch(() => null);
  const isOurs =
    body?.details && (isFromServer(response) || body.code in REFUSALS);
  return isOurs ? {...body, status: response.status} : null;
}
