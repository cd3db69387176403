import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import {
  endpoints,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
} from '@yuzhny-stol/contract';
import type { TestClient } from './test-client';

const sha256 = (value: string | Buffer) => createHash('sha256').update(value).digest();
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_CREDENTIAL = 0x40;

/** A device with one ES256 passkey. The browser journeys use Chromium's own. */
export class TestAuthenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(
    public origin = 'http://localhost:3000',
    readonly id = randomBytes(16),
  ) {}

  async enrol(owner: TestClient): Promise<void> {
    const body = this.create(await owner.call(endpoints.beginAddingPasskey));
    await owner.call(endpoints.addPasskey, { body });
  }

  create({ challenge, rp }: PasskeyCreationOptions): PasskeyAttestation {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.authenticatorData(rp.id, PRESENT_AND_VERIFIED | HOLDS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.from([0, this.id.length]),
      this.id,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', authData],
    ] as never);
    return {
      id: encode(this.id),
      response: {
        clientDataJSON: encode(this.clientData('webauthn.create', challenge)),
        attestationObject: encode(isoCBOR.encode(attestation as never)),
      },
    };
  }

  get({ challenge, rpId }: PasskeyRequestOptions): PasskeyAssertion {
    const clientData = this.clientData('webauthn.get', challenge);
    const data = this.authenticatorData(rpId, PRESENT_AND_VERIFIED);
    const signature = sign(
      'sha256',
      Buffer.concat([data, sha256(clientData)]),
      this.keys.privateKey,
    );
    return {
      id: encode(this.id),
      response: {
        clientDataJSON: encode(clientData),
        authenticatorData: encode(data),
        signature: encode(signature),
      },
    };
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private authenticatorData(domain: string, flags: number): Buffer {
    return Buffer.concat([sha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);
  }
}
