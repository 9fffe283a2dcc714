import { expect, test } from "vitest";
import { readSettings } from "./settings.ts";

const MASTER_KEY = Buffer.alloc(32).toString("base64");

test("plain HTTP is accepted only on this machine or a private network", () => {
  for (const url of [
    "https://wiki.example.com",
    "http://localhost:4100",
    "http://[::1]:4100",
    "http://192.168.1.20:4100",
    "http://100.64.0.1",
    "http://[fd00::1]",
  ]) {
    expect(readSettings({ PUBLIC_URL: `${url}/` }).publicUrl).toBe(url);
  }
  for (const host of ["wiki.example.com", "172.32.0.1", "[2001:db8::1]"])
    expect(() => readSettings({ PUBLIC_URL: `http://${host}` })).toThrow(
      "The setting PUBLIC_URL must use https",
    );
});

test.each([
  ["SIGNUP", "true"],
  ["SIGNUP", "example.com, *.example.org"],
  ["MCP_ORIGINS", "chat.example.com"],
  ["PORT", "70000"],
  ["DATABASE_URL", "postgres://wiki:se#cret@db/wiki"],
])("%s=%s is named", (name, value) => {
  expect(() => readSettings({ MASTER_KEY, [name]: value })).toThrow(`The setting ${name} must`);
});

test("every bad setting is named at once", () => {
  expect(() => readSettings({ PORT: "x", MODEL_MAX_STEPS: "x" })).toThrow(/PORT.*\n.*MODEL_MAX_STEPS/);
});

test("unusual but right settings pass", () => {
  const settings = readSettings({
    MASTER_KEY,
    DATABASE_URL: "postgres://wiki@/wiki?host=/run/postgresql",
    SIGNUP: "Ada.L+wiki@example.com; @example.org example.net",
    MCP_ORIGINS: "https://chat.example:8443/, chrome-extension://abc",
  });
  expect(settings.signup).toEqual(["ada.l+wiki@example.com", "@example.org", "example.net"]);
  expect(settings.mcpOrigins).toEqual(["https://chat.example:8443", "chrome-extension://abc"]);
});
