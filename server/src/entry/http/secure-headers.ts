import type { RequestListener } from "node:http";
import type { Services } from "../../core/services.ts";

/** Set on Node's own response, so that every answer has them, whichever library made it. */
export function withSecureHeaders({ publicUrl }: Services, answer: RequestListener): RequestListener {
  const headers = new Map([
    ["X-Content-Type-Options", "nosniff"],
    ["Referrer-Policy", "no-referrer"],
  ]);
  if (publicUrl.startsWith("https:")) headers.set("Strict-Transport-Security", "max-age=31536000");
  return (request, response) => answer(request, response.setHeaders(headers));
}
