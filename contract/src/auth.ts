import * as z from "zod";
import { Email, Id, listOf, Nothing, Timestamp, text } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const User = z.object({
  id: Id,
  email: z.string(),
  createdAt: Timestamp,
  forwardAddress: z.string(),
  hasPassword: z.boolean(),
  /** A share's recipient whom the server does not otherwise admit: reads and comments only. */
  guest: z.boolean(),
});
export type User = z.infer<typeof User>;

export const SignedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: User,
});
export type SignedIn = z.infer<typeof SignedIn>;

const Secret = text(200);
const WithRefreshToken = z.object({ refreshToken: Secret.optional() });

export const NewPassword = text(limits.password.max).min(
  limits.password.min,
  `Use at least ${limits.password.min} characters.`,
);

export const requestLink = route({
  method: "POST",
  path: "/api/auth/link",
  summary: "Mail a sign-in link and code. The reply is the same for every address.",
  input: z.object({
    email: Email,
    firstAccountKey: Secret.optional(),
    /** A path of this app to open after signing in. */
    next: text(4000)
      .regex(/^\/(?![/\\])/, "Give a path on this server.")
      .optional(),
  }),
  output: Nothing,
});

export const confirmLink = route({
  method: "POST",
  path: "/api/auth/link/confirm",
  summary: "Sign in with the token of a mailed link or a QR code.",
  input: z.object({ token: Secret }),
  output: SignedIn,
  refreshToken: "issues",
});

export const makePhoneLink = route({
  method: "POST",
  path: "/api/me/phone-link",
  summary: "Make a link that signs in one more device within `seconds`, in place of this device's last.",
  input: Nothing,
  output: z.object({ url: z.string(), seconds: z.int() }),
});

export const withdrawPhoneLink = route({
  method: "DELETE",
  path: "/api/me/phone-link",
  summary: "Withdraw this device's link.",
  input: Nothing,
  output: Nothing,
});

export const signInWithCode = route({
  method: "POST",
  path: "/api/auth/code",
  summary: "Sign in with a mailed code.",
  input: z.object({
    email: Email,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ""))
      .regex(/^\d{8}$/, "Enter the eight digits from the e-mail."),
  }),
  output: SignedIn,
  refreshToken: "issues",
});

export const signInWithPassword = route({
  method: "POST",
  path: "/api/auth/password",
  summary: "Sign in with a password.",
  input: z.object({
    email: Email,
    password: text(limits.password.max).min(1, "Enter your password."),
  }),
  output: SignedIn,
  refreshToken: "issues",
});

export const refresh = route({
  method: "POST",
  path: "/api/auth/refresh",
  summary: "Get a new access token.",
  input: WithRefreshToken,
  output: SignedIn,
  refreshToken: "uses",
});

export const signOut = route({
  method: "POST",
  path: "/api/auth/sign-out",
  summary: "End this device's session.",
  input: WithRefreshToken,
  output: Nothing,
  refreshToken: "ends",
});

export const readMailbox = route({
  method: "POST",
  path: "/api/mailbox",
  summary: "Read the dev mailbox, with the key that the server printed at start.",
  input: z.object({ key: Secret }),
  output: listOf(
    z.object({ id: Id, to: z.string(), subject: z.string(), text: z.string(), sentAt: Timestamp }),
  ),
});
