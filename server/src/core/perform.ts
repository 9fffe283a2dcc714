import type { OutputOf, ParsedInputOf, Route } from "@wiki/contract/route";
import type { Actor } from "./actor.ts";
import { spendAllowance } from "./allowance.ts";
import { AppError, parseInput, toAppError } from "./errors.ts";
import type { Audience, Call, Operation } from "./operation.ts";

/** The one way into every operation. Whatever goes wrong, it throws an `AppError`. */
export async function perform<R extends Route>(
  operation: Operation<R>,
  call: Call,
  input: unknown,
): Promise<OutputOf<R>> {
  const refusal = refusalOf(operation.audience, call.actor);
  if (refusal) throw refusal;
  const parsed = parseInput(operation.route.input, input);
  try {
    if (call.actor) await spendAllowance(call.services, call.actor, operation.route, input as object);
    return await operation.execute(call, parsed as ParsedInputOf<R>);
  } catch (error) {
    if (!(error instanceof AppError)) {
      call.services.log.failure("operation_failed", error, { path: operation.route.path });
    }
    throw toAppError(error);
  }
}

export function refusalOf(audience: Audience, actor: Actor | null): AppError | null {
  if (audience === "anyone") return null;
  if (!actor) return new AppError("unauthenticated", "Sign in, or send a valid token.");
  const reason = reasonToRefuse(audience, actor);
  return reason ? new AppError("forbidden", reason) : null;
}

function reasonToRefuse(audience: Audience, actor: Actor): string | null {
  const forAgents = audience === "agent" || audience === "writingAgent";
  if (actor.kind === "person") {
    if (forAgents) return "This is for agents: call it with a connection's token.";
    return audience === "owner" && actor.guest
      ? "This account can only read and comment on pages shared with it."
      : null;
  }
  if (!forAgents) return "Only the owner can do this, in the app.";
  return audience === "writingAgent" && actor.level === "read"
    ? "This connection is read-only. Ask the owner to allow writing under Connections."
    : null;
}
