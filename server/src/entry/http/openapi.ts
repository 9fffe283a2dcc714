import { ErrorReply } from "@wiki/contract/errors";
import { FileReply } from "@wiki/contract/route";
import * as z from "zod";
import type { Operation } from "../../core/operation.ts";
import type { Services } from "../../core/services.ts";
import { VERSION } from "../../core/version.ts";

export function openApiDocument({ publicUrl }: Services, operations: readonly Operation[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const operation of operations) {
    const path = operation.route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [operation.route.method.toLowerCase()]: describe(operation) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Workspace Wiki", version: VERSION },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas: { Error: schemaOf(ErrorReply, "output") },
      securitySchemes: {
        person: { type: "http", scheme: "bearer", description: "An access token from signing in." },
        agent: { type: "http", scheme: "bearer", description: "A connection's token." },
      },
    },
  };
}

function describe({ route, audience }: Operation): object {
  const { properties = {}, required = [] } = schemaOf(route.input, "input");
  const inPath = (name: string): boolean => route.path.split("/").includes(`:${name}`);
  const hasJsonBody = route.method !== "GET" && !route.upload;
  const fields = Object.entries(properties).filter(([name]) => !(route.upload && name === "bytes"));
  const bodyFields = hasJsonBody ? fields.filter(([name]) => !inPath(name)) : [];
  const body = {
    type: "object",
    properties: Object.fromEntries(bodyFields),
    required: required.filter((name) => !inPath(name)),
  };
  return {
    summary: route.summary,
    security: audience === "anyone" ? [] : [{ [route.tool ? "agent" : "person"]: [] }],
    parameters: fields
      .filter(([name]) => inPath(name) || !hasJsonBody)
      .map(([name, schema]) => ({
        name,
        in: inPath(name) ? "path" : "query",
        required: required.includes(name),
        schema,
      })),
    ...(bodyFields.length > 0 && { requestBody: { content: json(body) } }),
    ...(route.upload && { requestBody: { content: { [route.upload.contentType]: {} } } }),
    responses: {
      200: {
        description: "Done",
        content: route.output === FileReply ? { "*/*": {} } : json(schemaOf(route.output, "output")),
      },
      default: { description: "Refused or failed", content: json({ $ref: "#/components/schemas/Error" }) },
    },
  };
}

function json(schema: object): object {
  return { "application/json": { schema } };
}

function schemaOf(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.BaseSchema {
  const { $schema: _, ...converted } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  return converted;
}
