const NAME = "workspace-wiki";

export interface Step {
  text: string;
  copy?: { label: string; value: string };
}

export interface Assistant {
  name: string;
  /** A hosted assistant calls from its maker's servers, so it cannot reach this device. */
  runs: "hosted" | "terminal" | "editor" | "elsewhere";
  steps(url: string): Step[];
  /** Where it keeps the instructions that it reads in every conversation. */
  instructionsIn: string;
}

export const START_LINE =
  `Before any work, call start_run on ${NAME} and follow the brief that it returns. ` +
  "Save results to the wiki, and end with finish_run.";

export const FIRST_PROMPT =
  `Call start_run on ${NAME} and read my brief. ` +
  "Then write a wiki page with five ways you could help me this week, and call finish_run.";

export const TASKS_PROMPT =
  `Call start_run on ${NAME}, note its waiting_tasks and call finish_run. ` +
  "Then do each of those tasks in a run of its own.";

const address = (value: string): Step["copy"] => ({ label: "Server URL", value });
const command = (value: string): Step => ({
  text: "Run this in a terminal.",
  copy: { label: "Command", value },
});
const settings = (value: object): Step["copy"] => ({
  label: "Settings",
  value: JSON.stringify(value, null, 2),
});
const allow = (how: string): Step => ({
  text: `${how} On the page that opens, choose what it may see and press Allow.`,
});

export const assistants: readonly Assistant[] = [
  {
    name: "Claude",
    runs: "hosted",
    steps: (url) => [
      {
        text: `In Claude's settings, open Connectors and choose Add custom connector. Name it ${NAME} and paste this.`,
        copy: address(url),
      },
      allow("Press Connect."),
    ],
    instructionsIn: "your personal preferences in Claude's settings, or a project's instructions",
  },
  {
    name: "ChatGPT",
    runs: "hosted",
    steps: (url) => [
      { text: "In ChatGPT's settings, open Apps, then Advanced settings, and switch on Developer mode." },
      { text: `Choose Create app. Name it ${NAME}, pick OAuth and paste this.`, copy: address(url) },
      allow("Press Create."),
    ],
    instructionsIn: "Custom instructions, under Personalization in ChatGPT's settings",
  },
  {
    name: "Le Chat",
    runs: "hosted",
    steps: (url) => [
      {
        text: "Open Connectors, press Add Connector and choose Custom MCP Connector. Give it a name and paste this.",
        copy: address(url),
      },
      allow("Press Connect."),
    ],
    instructionsIn: "Le Chat's instructions, or those of a project",
  },
  {
    name: "Claude Code",
    runs: "terminal",
    steps: (url) => [
      command(`claude mcp add --transport http --scope user ${NAME} ${url}`),
      allow(`In Claude Code, type /mcp, pick ${NAME} and choose Authenticate.`),
    ],
    instructionsIn: "~/.claude/CLAUDE.md",
  },
  {
    name: "Codex",
    runs: "terminal",
    steps: (url) => [
      command(`codex mcp add ${NAME} --url ${url}`),
      allow(`If no browser opens, run “codex mcp login ${NAME}”.`),
    ],
    instructionsIn: "~/.codex/AGENTS.md",
  },
  {
    name: "Gemini CLI",
    runs: "terminal",
    steps: (url) => [
      command(`gemini mcp add --transport http --scope user ${NAME} ${url}`),
      allow(`In Gemini CLI, type “/mcp auth ${NAME}”.`),
    ],
    instructionsIn: "~/.gemini/GEMINI.md",
  },
  {
    name: "Cursor",
    runs: "editor",
    steps: (url) => [
      {
        text: "Add this to ~/.cursor/mcp.json, beside any servers that it already lists.",
        copy: settings({ mcpServers: { [NAME]: { url } } }),
      },
      allow(`In Cursor's MCP settings, press Connect beside ${NAME}.`),
    ],
    instructionsIn: "your user rules in Cursor's settings, or a project's AGENTS.md",
  },
  {
    name: "VS Code",
    runs: "editor",
    steps: (url) => [
      {
        text: "Run “MCP: Open User Configuration” from the Command Palette, and add this beside any other servers.",
        copy: settings({ servers: { [NAME]: { type: "http", url } } }),
      },
      allow(`Press Start above ${NAME}, and let VS Code sign in.`),
    ],
    instructionsIn: "a project's .github/copilot-instructions.md",
  },
  {
    name: "Another agent",
    runs: "elsewhere",
    steps: (url) => [
      { text: "Add a remote MCP server (streamable HTTP) with this address.", copy: address(url) },
      allow("Let it sign in, or use New token if it cannot."),
    ],
    instructionsIn: "its system prompt or standing instructions",
  },
];
