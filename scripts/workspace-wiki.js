#!/usr/bin/env node
// The installed command. This file must itself run on Node 20.
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { findNode, handOver } from "./find-node.js";

const bundle = new URL("../server/dist/cli.js", import.meta.url);
const { node } = findNode(envPaths("workspace-wiki", { suffix: "" }).cache);
if (node === process.execPath) await import(bundle.href);
else handOver(node, [fileURLToPath(bundle), ...process.argv.slice(2)], process.env);
