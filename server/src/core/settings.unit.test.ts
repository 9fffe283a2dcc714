import { expect, test } from "vitest";
import { readSettings } from "./settings.ts";

test("plain HTTP is accepted only on this machine or a private network", () => {
  for (const url of [
    "https://wiki.example.com",
    "http://localhost:4100",
    "http://[::1]:4100",
    "http://192.168.1.20:4100",
  ]) {
    expect(readSettings({ PUBLIC_URL: `${url}/` }).publicUrl).toBe(url);
  }
  expect(() => readSettings({ PUBLIC_URL: "http://wiki.example.com" })).toThrow(
    "The setting PUBLIC_URL must use https",
  );
});
