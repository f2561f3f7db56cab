import { encodeCBOR, type CBORType } from '@levischuck/tiny-cbor';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const cbor = (...entries: [string | number, CBORType][]) => Buffer.from(encodeCBOR(new Map(entries)));
const text = (bytes: Buffer) => bytes.toString('base64url');
const [PRESENT_AND_VERIFIED, HAS_CREDENTIAL] = [0x05, 0x40];

/** One passkey in software, which can claim any origin, as no browser's can. */
export class SoftAuthenticator {
  private readonly id = randomBytes(16);
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin: string) {}

  create({ challenge, rp }: { challenge: string; rp: { id: string } }) {
    const { x = '', y = '' } = this.keys.publicKey.export({ format: 'jwk' });
    const bytes = (part: string) => Uint8Array.from(Buffer.from(part, 'base64url'));
    const key = cbor([1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]);
    const head = this.head(rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL);
    const data = Buffer.concat([head, Buffer.alloc(16), Buffer.from([0, this.id.length]), this.id, key]);
    const attestationObject = text(
      cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', Uint8Array.from(data)]),
    );
    return {
      id: text(this.id),
      response: { clientDataJSON: text(this.clientData('create', challenge)), attestationObject },
    };
  }

  get({ challenge, rpId }: { challenge: string; rpId: string }) {
    const [data, client] = [this.head(rpId, PRESENT_AND_VERIFIED), this.clientData('get', challenge)];
    const signature = sign('sha256', Buffer.concat([data, sha256(client)]), this.keys.privateKey);
    return {
      id: text(this.id),
      response: { clientDataJSON: text(client), authenticatorData: text(data), signature: text(signature) },
    };
  }

  private head(rpId: string, flags: number) {
    return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  private clientData(step: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type: `webauthn.${step}`, challenge, origin: this.origin }));
  }
}
