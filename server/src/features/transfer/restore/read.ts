import { setImmediate as letOthersIn } from "node:timers/promises";
import { JSONParser, TokenType } from "@streamparser/json";
import { KB, MB } from "@wiki/contract/limits";
import { importLimits } from "@wiki/contract/transfer";
import type * as z from "zod";
import { AppError, invalidInput } from "../../../core/errors.ts";
import { MANIFEST, Manifest, RECORDS } from "../manifest.ts";
import type { Archive } from "../zip.ts";
import { type Records, recordSchemas } from "./records.ts";

const BYTES_AT_A_TIME = 128 * KB;
/** Far deeper than any record. Each open level takes memory. */
const DEEPEST = 100;

/** Checks every record before anything is written. */
export async function readExport(archive: Archive): Promise<{ manifest: Manifest; records: Records }> {
  const [manifest] = await readValues(archive, MANIFEST, "$", Manifest);
  if (!manifest) throw unreadable(MANIFEST, "It is empty.");
  if (new Set(manifest.pages.map(({ id }) => id)).size < manifest.pages.length)
    throw unreadable(MANIFEST, "It lists a page twice.");
  const records: Record<string, unknown[]> = {};
  for (const [file, schema] of Object.entries<z.ZodType>(recordSchemas))
    records[file] = await readValues(archive, `${RECORDS}/${file}.json`, "$.*", schema);
  return { manifest, records: records as Records };
}

/** Parses a part at a time, so that a large file holds nobody up. */
async function readValues<Value>(
  archive: Archive,
  path: string,
  selector: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const file = archive.files.get(path);
  if (!file) return [];
  if (file.size > importLimits.uploadBytes)
    throw unreadable(path, `It is over ${importLimits.uploadBytes / MB} MB.`);
  const bytes = await file.read();
  if (!bytes) throw unreadable(path, "It is damaged in the zip.");
  const values: Value[] = [];
  const parser = new JSONParser({ paths: [selector], keepStack: false });
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > DEEPEST) throw unreadable(path, "It is nested too deeply.");
  };
  parser.onValue = ({ value }) => {
    const { data, error } = schema.safeParse(value);
    if (error) throw unreadable(path, `Record ${values.length + 1}: ${invalidInput(error).message}`);
    values.push(data);
  };
  try {
    for (let start = 0; start < bytes.length; start += BYTES_AT_A_TIME) {
      parser.write(bytes.subarray(start, start + BYTES_AT_A_TIME));
      await letOthersIn();
    }
    if (!parser.isEnded) parser.end();
  } catch (error) {
    throw error instanceof AppError ? error : unreadable(path, "It is not valid JSON.");
  }
  return values;
}

function unreadable(path: string, why: string): AppError {
  return new AppError("invalid", `${path} cannot be read, so nothing was imported. ${why}`);
}
