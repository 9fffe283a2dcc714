import { errors, jwtVerify, SignJWT } from "jose";
import { MINUTE, SECOND, shifted } from "../../core/clock.ts";
import { perServer, type Services } from "../../core/services.ts";

const LIFETIME = 15 * MINUTE;
const AUDIENCE = "workspace-wiki-app";

interface Claims {
  userId: string;
  sessionId: string;
}

const signingKey = perServer(({ database }) =>
  crypto.subtle.importKey(
    "raw",
    new Uint8Array(database.keyring.secret("access-tokens")),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  ),
);

export async function signAccessToken(services: Services, { userId, sessionId }: Claims): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(shifted(services.clock.now(), LIFETIME)))
    .sign(await signingKey(services));
}

export async function verifyAccessToken(
  services: Services,
  token: string,
): Promise<(Claims & { expiresAt: string }) | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      token,
      await signingKey(services),
      {
        algorithms: ["HS256"],
        audience: AUDIENCE,
        currentDate: new Date(services.clock.now()),
      },
    );
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      expiresAt: new Date(payload.exp * SECOND).toISOString(),
    };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
