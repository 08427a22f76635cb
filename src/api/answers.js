import {REFUSALS} from '@punchwell/rules/refusal';

// A proxy or a Wi-Fi portal may answer in the server's place, with any status and any body.

/** The server puts its time on every answer. */
const isFromServer = ({headers}) => Boolean(headers.get('Server-Time'));

/** Whether a successful answer is the server's own, and empty or of the media type asked for. */
export const isAnswerOf = (type, response) =>
  isFromServer(response) &&
  (response.status === 204 ||
    response.headers.get('Content-Type')?.split(';')[0] === type);

/** The server's refusal in a failed answer, or null if something else sent it. */
export async function refusalIn(response) {
  const body = await response.json().catch(() => null);
  const isOurs =
    body?.details && (isFromServer(response) || body.code in REFUSALS);
  return isOurs ? {...body, status: response.status} : null;
}
