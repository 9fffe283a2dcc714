import type { InputOf, Route } from "@wiki/contract/route";
import { ApiError, type ReplyOf, send } from "./send.ts";
import { getAccessToken, useSession } from "./session.ts";

/** Calls a route as whoever is signed in, renewing an expired access token on the way. */
export async function api<R extends Route>(route: R, input: InputOf<R>): Promise<ReplyOf<R>> {
  if (!useSession.getState().user || route.refreshToken) return send(route, input);
  const token = await getAccessToken();
  try {
    return await send(route, input, token);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "unauthenticated")) throw error;
    return send(route, input, await getAccessToken(token));
  }
}
