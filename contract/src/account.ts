import * as z from "zod";
import { NewPassword, User } from "./auth.ts";
import { Nothing } from "./fields.ts";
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
