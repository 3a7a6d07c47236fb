import { createPhone } from '../support/phone';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A try at pairing: with a `code`, or by a tap without one. */
export const pair = ({ stranger }, code, deviceName = 'Phone') =>
  stranger.post('/pair', { deviceName, code });

/** The phone that a `code`, or a tap, lets in. */
export async function join(server, code, deviceName) {
  const { body } = await pair(server, code, deviceName).expect(201);
  return createPhone(server.url, { token: body.token });
}

export const bodyOf = async request => (await request.expect(200)).body;

export const createCode = async (owner, choices) =>
  (await owner.post('/pairing-codes', choices).expect(201)).body;

export const allowTap = owner => owner.post('/pairing-window').expect(201);

export async function findDevice({ owner }, name) {
  const devices = await bodyOf(owner.get('/devices'));
  return devices.find(device => device.name === name);
}
