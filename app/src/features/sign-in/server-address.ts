import * as z from "zod";

/** As typed or as a link gives it, to the origin that requests go to. */
export const ServerAddress = z
  .string()
  .trim()
  .overwrite((url) => (url.includes("://") ? url : `https://${url}`))
  .pipe(z.url({ protocol: /^https?$/, error: "Enter an address such as wiki.example.com." }))
  .transform((url) => new URL(url).origin);
