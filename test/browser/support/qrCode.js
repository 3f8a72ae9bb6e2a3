import { createPublicKey, verify } from 'node:crypto';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a screenshot of `page`, or undefined if none decodes. */
export async function scanQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

/** Checks `payload` as an inspector's device would, with nothing but the published keys. */
export async function hasValidSignature(server, payload) {
  const { keys } = (await server.api.get('/api/inspection/keys')).body;
  const fields = payload.split('|');
  const signature = Buffer.from(fields.pop(), 'base64url');
  const publicKey = createPublicKey({
    key: keys.find(({ kid }) => kid === fields[1]),
    format: 'jwk',
  });
  return verify(null, Buffer.from(fields.join('|')), publicKey, signature);
}
