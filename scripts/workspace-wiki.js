#!/usr/bin/env node
// The installed command. This file must itself run on Node 20.
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { findNode, handOver } from "./find-node.js";

const bundle = fileURLToPath(new URL("../server/dist/cli.js", import.meta.url));
const { cache } = envPaths("workspace-wiki", { suffix: "" });
handOver(findNode(cache).node, [bundle, ...process.argv.slice(2)], process.env, cache);
