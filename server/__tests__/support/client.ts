import { createHash, randomBytes } from 'node:crypto';

const randomHex = (bytes) => randomBytes(bytes).toString('hex');
export const hashOfHex = (hex) => createHash('sha256').update(hex, 'hex').digest('hex');

function answerOf(status, headers, body) {
  const isJson = body.length > 0 && headers['content-type']?.startsWith('application/json');
  return { status, headers, body, text: String(body), json: isJson ? JSON.parse(body) : undefined };
}

const withoutUnset = (headers = {}) =>
  Object.fromEntries(Object.entries(headers).filter(([, value]) => value !== undefined));

export const inProcess =
  (app, remoteAddress = '127.0.0.1') =>
  async (method, url, headers, payload) => {
    const reply = await app.inject({
      method,
      url,
      headers: withoutUnset(headers),
      payload,
      remoteAddress,
    });
    return answerOf(reply.statusCode, reply.headers, reply.rawPayload);
  };

export const overHttp = (origin) => async (method, url, headers, body) => {
  const response = await fetch(origin + url, { method, headers: withoutUnset(headers), body });
  const bytes = Buffer.from(await response.arrayBuffer());
  return answerOf(response.status, Object.fromEntries(response.headers), bytes);
};

/** An answer in short, such as "204" or "403 wrong-token". */
export async function outcome(pending) {
  const { status, json } = await pending;
  return json?.error ? `${status} ${json.error}` : String(status);
}

/** The protocol's calls on one purse, which is a new one unless its id and token are given. */
export function purseOn(send, { id = randomHex(16), writeToken = randomHex(32) } = {}) {
  const deleteToken = hashOfHex(writeToken);
  const path = `/purses/${id}`;
  const authorization = `Bearer ${writeToken}`;
  const upload = { authorization, 'content-type': 'application/octet-stream' };
  return {
    id,
    writeToken,
    deleteToken,
    path,
    upload,
    push: (version, body = `ledger ${version}`, headers = {}) =>
      send('PUT', path, { ...upload, 'x-version': String(version), ...headers }, body),
    get: (headers) => send('GET', path, headers),
    delete: (token = deleteToken) => send('DELETE', path, { authorization: `Bearer ${token}` }),
    putReceipt: (receiptId, body = 'receipt') =>
      send('PUT', `${path}/receipts/${receiptId}`, upload, body),
    getReceipt: (receiptId) => send('GET', `${path}/receipts/${receiptId}`),
    deleteReceipt: (receiptId) =>
      send('DELETE', `${path}/receipts/${receiptId}`, { authorization }),
  };
}

export async function sharedPurseOn(send) {
  const purse = purseOn(send);
  expect(await outcome(purse.push(1))).toBe('200');
  return purse;
}
