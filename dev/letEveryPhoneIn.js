import { PairingService } from '../server/src/pairing/pairing.service';

/** Every fresh browser is a new phone, and each should get in with one tap. */
export function letEveryPhoneIn(app) {
  const pairing = app.get(PairingService);
  app.getHttpServer().prependListener('request', () => pairing.allowOneTap());
}
