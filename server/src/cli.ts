import { resolve, sep } from "node:path";
import { namingTheSetting } from "./commands/complaint.ts";
import { inboundSecret, sendTestMail } from "./commands/mail.ts";
import { restore } from "./commands/restore.ts";
import { runTask } from "./commands/run-task.ts";
import { serve } from "./commands/serve.ts";
import { readSettings, type Settings } from "./core/settings.ts";
import { VERSION } from "./core/version.ts";
import { StartError } from "./storage/start-error.ts";

interface Command {
  /** Its name, then a word for each argument that it takes. */
  usage: string;
  summary: string;
  run(settings: Settings, args: string[]): Promise<void>;
}

const commands: Command[] = [
  { usage: "serve", summary: "Run the server (the default)", run: serve },
  {
    usage: "invite <address>",
    summary: "Let someone make an account, and mail them",
    run: (settings, [address]) => runTask(settings, "invite", address).then(console.log),
  },
  {
    usage: "backup [file|folder]",
    summary: "Write an encrypted backup, also while the server runs",
    run: (settings, [place]) => runTask(settings, "backup", place && absolute(place)).then(console.log),
  },
  { usage: "restore <file> [--replace]", summary: "Restore a backup, with the server stopped", run: restore },
  {
    usage: "rotate-key",
    summary: "Put the data under a new master key",
    run: (settings) => runTask(settings, "rotate-key").then(console.log),
  },
  {
    usage: "send-test-mail <address>",
    summary: "Post a sample mail to a forwarding address",
    run: sendTestMail,
  },
  {
    usage: "inbound-secret",
    summary: "Print the secret of the inbound mail webhook",
    run: (settings) => inboundSecret(settings).then(console.log),
  },
];

const [name = "serve", ...args] = process.argv.slice(2);
try {
  if (["--version", "-v"].includes(name)) console.log(VERSION);
  else if (name === "help" || [name, ...args].some((word) => ["--help", "-h"].includes(word)))
    console.log(help());
  else if (name === "--demo") await (await import("./commands/demo.ts")).demo();
  else await run(commandFor(name, args), readSettings(process.env));
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

function run(command: Command, settings: Settings): Promise<void> {
  return command.run(settings, args).catch((error) => Promise.reject(namingTheSetting(error, settings)));
}

/** Keeps a closing slash, which says that a folder is meant. */
function absolute(path: string): string {
  return resolve(path) + (/[\\/]$/.test(path) ? sep : "");
}

function commandFor(name: string, args: string[]): Command {
  const command = commands.find(({ usage }) => usage.split(" ")[0] === name);
  if (!command) throw new StartError(`There is no command "${name}": see --help.`);
  const words = command.usage.split(" ").slice(1);
  const unknownOption = args.some((arg) => arg.startsWith("--") && !words.includes(`[${arg}]`));
  const needed = words.filter((word) => word.startsWith("<"));
  if (unknownOption || args.length > words.length || args.length < needed.length)
    throw new StartError(`Usage: workspace-wiki ${command.usage}`);
  return command;
}

function help(): string {
  const lines = commands.map(({ usage, summary }) => `  ${usage.padEnd(28)}${summary}`);
  return [
    "Usage: workspace-wiki [command]",
    "",
    ...lines,
    `  ${"--demo".padEnd(28)}Look around a throwaway workspace with sample content`,
    "",
    `Settings are environment variables: see ${resolve(import.meta.dirname, "../../docs/settings.md")}.`,
  ].join("\n");
}
