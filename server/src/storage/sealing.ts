import {
  type CipherKey,
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
} from "node:crypto";

declare const plainType: unique symbol;

/** Layout: kind (1 byte), owner's id (16), nonce (12), AES-256-GCM ciphertext, tag (16). */
export type Cipher<Value> = Buffer & { readonly [plainType]: Value };
export type Sealable = string | Uint8Array | object;

const TEXT = 1;
const JSON_VALUE = 2;
const BYTES = 3;
const HEADER_BYTES = 17;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** One owner's key, which seals their content and makes their look-up hashes. */
export class OwnerKey {
  readonly ownerHex: string;
  readonly #sealingKey: KeyObject;
  readonly #hashingKey: KeyObject;

  constructor(ownerId: string, secret: Buffer) {
    this.ownerHex = ownerId.replaceAll("-", "");
    this.#sealingKey = createSecretKey(deriveKey(secret, "sealing"));
    this.#hashingKey = createSecretKey(deriveKey(secret, "hashing"));
  }

  seal<Value extends Sealable>(value: Value): Cipher<Value> {
    const [kind, plain] = encode(value);
    const header = Buffer.from(`0${kind}${this.ownerHex}`, "hex");
    return Buffer.concat([header, ...encrypt(this.#sealingKey, plain, header)]) as Cipher<Value>;
  }

  open(sealed: Buffer): Sealable {
    const header = sealed.subarray(0, HEADER_BYTES);
    const plain = decrypt(this.#sealingKey, sealed.subarray(HEADER_BYTES), header);
    if (header[0] === BYTES) return plain;
    return header[0] === TEXT ? plain.toString() : JSON.parse(plain.toString());
  }

  /** Equal values give equal hashes only within one purpose and one owner. */
  hash(purpose: string, value: string): string {
    const digest = createHmac("sha256", this.#hashingKey).update(`${purpose}\0${value}`).digest();
    return digest.toString("base64url", 0, 18);
  }
}

/** From Postgres's text for a sealed value, which is `\x` and then hexadecimal. */
export function ownerHexOf(sealed: string): string {
  return sealed.slice(4, 2 + 2 * HEADER_BYTES);
}

export function deriveKey(secret: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", secret, "", purpose, 32));
}

export function encrypt(key: CipherKey, plain: Uint8Array, context: Buffer): Buffer[] {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(context);
  return [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
}

export function decrypt(key: CipherKey, encrypted: Buffer, context: Buffer): Buffer {
  const decipher = createDecipheriv("aes-256-gcm", key, encrypted.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(context).setAuthTag(encrypted.subarray(-TAG_BYTES));
  const plain = decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

function encode(value: Sealable): [kind: number, plain: Uint8Array] {
  if (typeof value === "string") return [TEXT, Buffer.from(value)];
  if (value instanceof Uint8Array) return [BYTES, value];
  return [JSON_VALUE, Buffer.from(JSON.stringify(value))];
}
