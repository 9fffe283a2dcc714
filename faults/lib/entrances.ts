import { zipOf } from "../../testing/zips.ts";
import { callTool, send } from "./calls.ts";
import { pick } from "./generate.ts";

/** Every operation that the server itself describes, each as a JSON schema and a way to call it. */
export async function entrancesOf(server, agent) {
  const { paths } = (await send(server, null, "GET", "/api/openapi.json")).value;
  const zip = await zipOf({ "Notes/Plan.md": "# Plan" });
  const uploads = [zip, zip, zip.subarray(0, 60), Buffer.from("# Plan"), Buffer.alloc(0)];
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
      route(server, method.toUpperCase(), path, operation, uploads),
    ),
  );
  const tools = (await agent.client.listTools()).tools.map(({ name, inputSchema }) => ({
    name: `MCP ${name}`,
    noun: nounOf(name),
    schema: inputSchema,
    call: (account, input) => callTool(server, account.agent.token, name, input),
  }));
  return [...routes, ...tools];
}

function route(server, method, path, { parameters, requestBody, security }, uploads) {
  const body = requestBody?.content["application/json"]?.schema;
  const inUrl = parameters.map(({ name }) => name);
  const forAgents = Boolean(security[0]?.agent);
  return {
    name: `${method} ${path}`,
    noun: forAgents ? nounOf(path) : /([\w-]+)\/\{id\}|$/.exec(path)[1],
    schema: {
      type: "object",
      properties: {
        ...body?.properties,
        ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      },
      required: [
        ...(body?.required ?? []),
        ...parameters.filter(({ required }) => required).map(({ name }) => name),
      ],
    },
    call(account, input) {
      const encoded = (name) => encodeURIComponent(asText(input?.[name]).toWellFormed());
      const query = parameters
        .filter((parameter) => parameter.in === "query" && input?.[parameter.name] !== undefined)
        .map(({ name }) => `${name}=${encoded(name)}`);
      const url = `${path.replace(/\{(\w+)\}/g, (_, name) => encoded(name))}?${query.join("&")}`;
      const fields =
        input?.constructor === Object
          ? Object.fromEntries(Object.entries(input).filter(([name]) => !inUrl.includes(name)))
          : input;
      const sent = requestBody && !body ? pick(uploads) : JSON.stringify(fields);
      return send(
        server,
        (forAgents ? account.agent : account.owner).token,
        method,
        url,
        method === "GET" ? undefined : sent,
      );
    },
  };
}

const asText = (value) => (typeof value === "string" ? value : (JSON.stringify(value) ?? ""));
const nounOf = (tool) => (tool.endsWith("_action") ? "approvals" : "documents");
