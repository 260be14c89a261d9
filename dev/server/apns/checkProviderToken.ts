import { verify } from "node:crypto";
import type { Refusal } from "@/dev/server/apns/checkRequest";
import type { SigningKey } from "@/dev/server/apns/createTestCredentials";

const MAX_TOKEN_AGE_SEC = 60 * 60;

export interface Account {
  teamId: string;
  bundleId: string;
  keys: SigningKey[];
}

function decodeSegment(segment: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(Buffer.from(segment, "base64url").toString()));
  } catch {
    return {};
  }
}

/** Checks the `authorization` header. JWTs use wall time, whatever the dev clock shows. */
export function checkProviderToken(
  authorization: string | undefined,
  { teamId, keys }: Account,
): Refusal | undefined {
  if (!authorization) return { status: 403, reason: "MissingProviderToken" };
  const [header = "", claims = "", signature = ""] = authorization
    .replace(/^bearer /i, "")
    .split(".");
  const { alg, kid } = decodeSegment(header);
  const { iss, iat } = decodeSegment(claims);
  const key = keys.find(({ keyId }) => keyId === kid)?.publicKey;
  const isSigned =
    key !== undefined &&
    verify(
      "sha256",
      Buffer.from(`${header}.${claims}`),
      { key, dsaEncoding: "ieee-p1363" },
      Buffer.from(signature, "base64url"),
    );
  if (!isSigned || alg !== "ES256" || iss !== teamId || typeof iat !== "number") {
    return { status: 403, reason: "InvalidProviderToken" };
  }
  const isExpired = Date.now() / 1000 - iat > MAX_TOKEN_AGE_SEC;
  return isExpired ? { status: 403, reason: "ExpiredProviderToken" } : undefined;
}
