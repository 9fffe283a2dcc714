import type { Route } from "@wiki/contract/route";
import type { Context } from "hono";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import { AppError } from "../../core/errors.ts";
import type { Services } from "../../core/services.ts";

const NAME = "wiki_refresh";
const LONGEST_COOKIE_SECONDS = 400 * 24 * 60 * 60;

export function refreshTokenFromCookie(c: Context): { refreshToken?: string } {
  // SameSite lets other ports and subdomains through, and does not stop a forced sign-in.
  if (["cross-site", "same-site"].includes(c.req.header("sec-fetch-site") ?? "")) {
    throw new AppError("forbidden", "Sign in from the app's own address.");
  }
  return { refreshToken: getCookie(c, NAME) };
}

/** Browsers, which always name an origin, get the token where no script can read it. */
export function moveRefreshTokenToCookie(
  c: Context,
  { publicUrl }: Services,
  route: Route,
  output: { refreshToken?: string },
): object {
  if (!c.req.header("origin")) return output;
  const { refreshToken, ...rest } = output;
  const options = {
    path: "/api/auth",
    httpOnly: true,
    sameSite: "Strict",
    secure: publicUrl.startsWith("https:"),
  } as const;
  if (route.refreshToken === "ends") deleteCookie(c, NAME, options);
  else if (refreshToken) setCookie(c, NAME, refreshToken, { ...options, maxAge: LONGEST_COOKIE_SECONDS });
  return rest;
}
