import { act, render } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";
import { beginSession, forgetSession, useSession } from "../src/data/session.ts";
import { stateFor } from "../src/features/frame/state-for.ts";
import { useDestination } from "../src/features/sign-in/destination.ts";
import { App } from "../src/shell/App.tsx";

const opened = new Set();

/** A test whose title starts with the name of a screen, which it must open. Every screen needs one. */
export function testScreen(title, run) {
  test(title, async () => {
    opened.clear();
    await run();
    expect([...opened]).toContain(title.split(":")[0]);
  });
}

/** Calls the server as another device would. */
export async function call(method, path, body?, token?) {
  const response = await fetch(process.env.WIKI_URL + path, {
    method,
    body: JSON.stringify(body),
    headers: token && { authorization: `Bearer ${token}` },
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${method} ${path}: ${JSON.stringify(reply)}`);
  return reply;
}

export const newEmail = () => `${require("node:crypto").randomUUID()}@example.com`;

export async function lastMailTo(email) {
  const { items } = await call("POST", "/api/mailbox", { key: process.env.WIKI_MAILBOX_KEY });
  return items.find((mail) => mail.to === email).text;
}

/** A new account. `open` shows the whole app, signed in as them, at a path. */
export async function newPerson(email = newEmail()) {
  await call("POST", "/api/auth/link", { email });
  const signedIn = await call("POST", "/api/auth/link/confirm", {
    token: /token=([\w-]+)/.exec(await lastMailTo(email))[1],
  });
  const api = (method, path, body?) => call(method, path, body, signedIn.accessToken);
  return {
    email,
    api,
    async open(path = "/", user = {}) {
      opened.add(stateFor(path).routes[0].name);
      await beginSession({ ...signedIn, user: { ...signedIn.user, ...user } });
      useSession.setState({ user: undefined });
      useDestination.setState({ path });
      return render(<App />);
    },
    async writePage(title, body) {
      const id = require("node:crypto").randomUUID();
      await api("POST", `/api/documents/${id}/save`, { version: 0, title, body });
      return id;
    },
    /** Returns a function that calls the agent's tools. */
    async connectAgent() {
      const { token } = await api("POST", "/api/connections", { label: "Claude" });
      return (tool, input = {}) => call("POST", `/api/agent/${tool}`, input, token);
    },
  };
}

export async function openSignedOut() {
  opened.add("SignIn");
  await forgetSession();
  return render(<App />);
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(() => DeviceEventEmitter.emit("appState:change", state));
}
