import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { HINT_CHANNEL } from "./engine.ts";

const RECONNECT_MS = 500;
const ASK_EVERY_MS = 5000;
const SILENT_AFTER_MS = 15_000;

/**
 * The one connection that hears notifications, made again whenever it is lost. It also notices a
 * database that has gone silent, which the operating system would take a quarter of an hour to report.
 */
export class PostgresListener extends EventEmitter<{
  payload: [string];
  gap: [];
  silence: [];
  failure: [unknown];
}> {
  readonly #config: pg.ClientConfig;
  #client: pg.Client | undefined;
  #started: Promise<void> | undefined;
  #closed = false;

  constructor(config: pg.ClientConfig) {
    super();
    this.#config = config;
  }

  start(): Promise<void> {
    this.#started ??= this.#connect();
    return this.#started;
  }

  close(): void {
    this.#closed = true;
    void this.#client?.end();
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({ ...this.#config, query_timeout: SILENT_AFTER_MS });
    this.#client = client;
    client.on("error", (error) => this.emit("failure", error));
    client.on("notification", ({ payload }) => this.emit("payload", payload ?? ""));
    try {
      await client.connect();
      await client.query(`listen ${HINT_CHANNEL}`);
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
    let ended = false;
    const ask = setTimeout(() => {
      client.query("").then(
        () => ask.refresh(),
        () => {
          if (!ended && !this.#closed) this.emit("silence");
          client.connection.stream.destroy();
        },
      );
    }, ASK_EVERY_MS).unref();
    client.once("end", () => {
      ended = true;
      clearTimeout(ask);
      void this.#connectAgain();
    });
  }

  async #connectAgain(): Promise<void> {
    while (!this.#closed) {
      try {
        await this.#connect();
        this.emit("gap");
        return;
      } catch (error) {
        this.emit("failure", error);
        await sleep(RECONNECT_MS);
      }
    }
  }
}
