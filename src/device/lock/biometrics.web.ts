import type { Bytes } from '@/model/bytes';
import type { Biometrics } from '@/model/ports/lock';

import { deviceCrypto } from '../storage/crypto';
import { encoding } from '../storage/encoding';
import { secrets } from './secrets';

const NAME = 'biometric-key';
const NO_DATA = new Uint8Array();
const ES256 = -7;
const RS256 = -257;

const { cipher, randomBytes } = deviceCrypto;
const { fromBase64, toBase64 } = encoding;

/** The vault key, sealed with what a passkey's PRF extension makes of `salt`. All in base64. */
type KeptKey = Record<'credentialId' | 'salt' | 'nonce' | 'sealed', string>;

function prfOutput(credential: PublicKeyCredential): Bytes | undefined {
  const output = credential.getClientExtensionResults().prf?.results?.first;
  return output && new Uint8Array(output as ArrayBuffer);
}

// No server checks a signature. The proof is that the authenticator's secret opens the key.
async function askAuthenticator(id: Bytes, salt: Bytes): Promise<Bytes | undefined> {
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(32),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
      extensions: { prf: { eval: { first: salt } } },
    },
  });
  return prfOutput(credential as PublicKeyCredential);
}

async function createPasskey(name: string, salt: Bytes): Promise<PublicKeyCredential> {
  const credential = await navigator.credentials.create({
    publicKey: {
      challenge: randomBytes(32),
      rp: { name },
      user: { id: randomBytes(16), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
      extensions: { prf: { eval: { first: salt } } },
    },
  });
  return credential as PublicKeyCredential;
}

export const biometrics: Biometrics = {
  async enrolled() {
    // A passkey belongs to a host's name, so a page at a bare address can't have one.
    const atBareAddress = /^[\d.]+$|^\[/.test(location.hostname);
    if (atBareAddress || !('PublicKeyCredential' in window)) return undefined;
    const present = await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
    return present ? 'other' : undefined;
  },
  async keep(key, { title }) {
    const salt = randomBytes(32);
    const passkey = await createPasskey(title, salt);
    const id = new Uint8Array(passkey.rawId);
    // Some authenticators give the secret only when the passkey is used, not when it is made.
    const secret = passkey.getClientExtensionResults().prf?.enabled
      ? (prfOutput(passkey) ?? (await askAuthenticator(id, salt)))
      : undefined;
    if (!secret) throw new Error('The authenticator has no PRF extension');
    const nonce = randomBytes(12);
    const kept: KeptKey = {
      credentialId: toBase64(id),
      salt: toBase64(salt),
      nonce: toBase64(nonce),
      sealed: toBase64(await (await cipher(secret)).encrypt(nonce, key, NO_DATA)),
    };
    await secrets.write(NAME, JSON.stringify(kept));
  },
  async release() {
    const text = await secrets.read(NAME);
    if (!text) return undefined;
    const { credentialId, salt, nonce, sealed } = JSON.parse(text) as KeptKey;
    const secret = await askAuthenticator(fromBase64(credentialId), fromBase64(salt));
    return secret && (await cipher(secret)).decrypt(fromBase64(nonce), fromBase64(sealed), NO_DATA);
  },
  forget: () => secrets.remove(NAME),
};
