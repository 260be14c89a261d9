import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { generate } from "selfsigned";

export interface SigningKey {
  keyId: string;
  /** In the PKCS #8 format of Apple's .p8 files. */
  privateKey: string;
  publicKey: KeyObject;
}

export function createSigningKey(keyId: string): SigningKey {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  return { keyId, privateKey: pem, publicKey };
}

export async function createLocalhostCertificate(): Promise<{ key: string; cert: string }> {
  const { private: key, cert } = await generate([{ name: "commonName", value: "localhost" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 2, value: "localhost" }] }],
  });
  return { key, cert };
}
