import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

// OWASP's scrypt setting for 32 MiB. It is stored with each hash, so that it can be raised.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const NO_PASSWORD = `${COST.N}:${COST.r}:${COST.p}::${Buffer.alloc(32).toString("base64")}`;

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64");
  const derived = await derive(password, salt, COST);
  return [COST.N, COST.r, COST.p, salt, derived.toString("base64")].join(":");
}

/** Takes as long without a stored hash, so that the delay does not reveal who has an account. */
export async function passwordMatches(password: string, stored: string | null | undefined): Promise<boolean> {
  const [N, r, p, salt = "", expected = ""] = (stored ?? NO_PASSWORD).split(":");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(expected, "base64"));
}

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose accents.
    scrypt(password.normalize("NFKC"), salt, 32, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}
