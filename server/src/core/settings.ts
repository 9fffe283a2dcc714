import { join, resolve } from "node:path";
import envPaths from "env-paths";
import proxyAddress from "proxy-addr";
import * as z from "zod";
import { StartError } from "../storage/start-error.ts";
import { ModelEnvironment, type ModelSettings } from "./model-settings.ts";
import { isSafePublicUrl } from "./public-url.ts";

const Key = z
  .base64("must be 32 bytes in base64")
  .transform((key) => Buffer.from(key, "base64"))
  .refine((key) => key.length === 32, "must be 32 bytes in base64");

const Admitted = z
  .string()
  .regex(
    /^(open|([^@*]*@)?[^@*./:]+(\.[^@*./:]+)+)$/,
    "must be open, or list addresses and domains such as ada@example.com, example.org",
  );

const Origin = z
  .string()
  .regex(/^[a-z][a-z\d+.-]*:\/\/[^/*]+\/?$/, "must list origins such as https://chat.example.com")
  .transform((origin) => origin.replace(/\/$/, ""));

const ESCAPED = "with any of # / ? in its password percent-encoded";

const Environment = z
  .object({
    PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4100),
    HOST: z.string().default("127.0.0.1"),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must be an http or https address", abort: true })
      .refine((url) => new URL(url).pathname === "/", "must have no path")
      .refine(isSafePublicUrl, "must use https, unless it is on this machine or a private network")
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default(() => envPaths("workspace-wiki", { suffix: "" }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: "must begin with postgres://", abort: true })
      // The host is left out for a Unix socket.
      .refine((url) => URL.canParse(url.replace("@/", "@socket/")), `must be a valid address, ${ESCAPED}`)
      .optional(),
    MASTER_KEY: Key.optional(),
    OLD_MASTER_KEYS: z.string().default("").transform(wordsIn).pipe(z.array(Key)),
    BACKUP_DIR: z.string().optional(),
    IN_CONTAINER: z.string().optional(),
    TRUSTED_PROXIES: z.string().default("").transform(proxyTest),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: `must be an smtp or smtps address, ${ESCAPED}` })
      .optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    SIGNUP: z.string().default("").transform(listIn).pipe(z.array(Admitted)),
    INBOUND_DOMAIN: z.hostname("must be a domain name").toLowerCase().default("localhost"),
    INBOUND_SECRET: z.string().optional(),
    MAILGUN_SIGNING_KEY: z.string().optional(),
    MCP_ORIGINS: z.string().default("").transform(listIn).pipe(z.array(Origin)),
    OAUTH_PRIVATE_CLIENT_HOSTS: z.string().default(""),
    HOSTED_IN: z.string().optional(),
    RATE_LIMITS: z.enum(["on", "off"], "must be on or off").default("on"),
  })
  // A key file would be lost with the container, and other servers could not read it.
  .refine((env) => !(env.DATABASE_URL || env.IN_CONTAINER) || env.MASTER_KEY, {
    path: ["MASTER_KEY"],
    error: "is required with DATABASE_URL and in a container (make one with: openssl rand -base64 32)",
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "is required with SMTP_URL",
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    masterKey: env.MASTER_KEY,
    oldMasterKeys: env.OLD_MASTER_KEYS,
    backupDir: resolve(env.BACKUP_DIR ?? join(env.DATA_DIR, "backups")),
    backsUp: !env.DATABASE_URL || Boolean(env.BACKUP_DIR),
    isTrustedProxy: env.TRUSTED_PROXIES,
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    signup: env.SIGNUP,
    mcpOrigins: env.MCP_ORIGINS,
    privateClientHosts: listIn(env.OAUTH_PRIVATE_CLIENT_HOSTS),
    inboundDomain: env.INBOUND_DOMAIN,
    inboundSecret: env.INBOUND_SECRET,
    mailgunSigningKey: env.MAILGUN_SIGNING_KEY,
    hostedIn: env.HOSTED_IN,
    rateLimits: env.RATE_LIMITS === "on",
  }));

function wordsIn(setting: string): string[] {
  return setting.split(/[\s,;]+/).filter(Boolean);
}

function listIn(setting: string): string[] {
  return wordsIn(setting.toLowerCase());
}

function proxyTest(setting: string, context: z.RefinementCtx): (address: string, hop: number) => boolean {
  try {
    return proxyAddress.compile(listIn(setting));
  } catch {
    context.addIssue("must list addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal");
    return z.NEVER;
  }
}

export type Settings = z.output<typeof Environment> & { models: ModelSettings };

export function readSettings(env: Record<string, string | undefined>): Settings {
  // Compose files and shells pass a setting that was left out as an empty one.
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = Environment.safeParse(Object.fromEntries(given));
  const models = ModelEnvironment.safeParse(Object.fromEntries(given));
  if (result.success && models.success) return { ...result.data, models: models.data };
  const issues = [result, models].flatMap(({ error }) => error?.issues ?? []);
  const complaints = issues.map(({ path, message }) => `The setting ${String(path[0])} ${message}.`);
  throw new StartError([...new Set(complaints)].join("\n"));
}
