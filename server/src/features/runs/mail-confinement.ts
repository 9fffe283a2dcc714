import type { Route } from "@wiki/contract/route";
import { AppError } from "../../core/errors.ts";
import type { ActiveRun } from "./open.ts";

const PROPOSALS = ["propose_memory", "suggest_brief_change", "request_action"];

/** Anyone can write a mail, so its run only adds pages to its own folder and makes proposals. */
export function confinedInput<Input>(route: Route, input: Input, run: ActiveRun): Input {
  const name = route.tool?.name ?? "";
  if (PROPOSALS.includes(name)) return input;
  if (name === "create_document") return { ...input, folder: run.folderId ?? "" };
  throw new AppError(
    "forbidden",
    "This run is about a forwarded mail, so it can only create pages in its folder and make proposals.",
  );
}
