import { printInboundSecret, sendTestMail } from "./commands/mail.ts";
import { serve } from "./commands/serve.ts";
import { readSettings, type Settings } from "./core/settings.ts";
import { VERSION } from "./core/version.ts";
import { StartError } from "./storage/start-error.ts";

interface Command {
  usage: string;
  summary: string;
  run(settings: Settings, args: string[]): Promise<void>;
}

const commands: Command[] = [
  { usage: "serve", summary: "Run the server (the default)", run: serve },
  {
    usage: "send-test-mail <address>",
    summary: "Post a sample mail to a forwarding address",
    run: sendTestMail,
  },
  {
    usage: "inbound-secret",
    summary: "Print the secret of the inbound mail webhook",
    run: printInboundSecret,
  },
];

const [name = "serve", ...args] = process.argv.slice(2);
try {
  const command = commands.find(({ usage }) => usage.split(" ")[0] === name);
  if (name === "--version") console.log(VERSION);
  else if ([name, ...args].includes("--help")) console.log(help());
  else if (command) await command.run(readSettings(process.env), args);
  else throw new StartError(`There is no command "${name}": see --help.`);
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

function help(): string {
  const lines = commands.map(({ usage, summary }) => `  ${usage.padEnd(28)}${summary}`);
  return [
    "Usage: workspace-wiki [command]",
    "",
    ...lines,
    "",
    "Settings are environment variables: see docs/settings.md.",
  ].join("\n");
}
