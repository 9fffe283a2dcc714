import * as z from "zod";
import { NewPassword, User } from "./auth.ts";
import { ById, Id, listOf, Nothing, Timestamp } from "./fields.ts";
import { route } from "./route.ts";

export const getMe = route({
  method: "GET",
  path: "/api/me",
  summary: "The signed-in user.",
  input: Nothing,
  output: User,
  staleOn: ["account"],
});

export const setPassword = route({
  method: "PUT",
  path: "/api/me/password",
  summary: "Set or change the password.",
  input: z.object({ password: NewPassword }),
  output: Nothing,
});

export const listDevices = route({
  method: "GET",
  path: "/api/me/devices",
  summary: "The devices that are signed in.",
  input: Nothing,
  output: listOf(
    z.object({
      id: Id,
      name: z.string(),
      isThisOne: z.boolean(),
      createdAt: Timestamp,
      lastUsedAt: Timestamp,
    }),
  ),
  staleOn: ["account"],
});

export const revokeDevice = route({
  method: "DELETE",
  path: "/api/me/devices/:id",
  summary: "Sign a device out at once.",
  input: ById,
  output: Nothing,
});

export const deleteAccount = route({
  method: "DELETE",
  path: "/api/me",
  summary: "Erase the account and all that it holds.",
  input: z.object({
    confirm: z
      .string()
      .trim()
      .regex(/^DELETE$/, "Type DELETE in capitals."),
  }),
  output: Nothing,
});
