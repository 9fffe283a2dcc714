import { textMaker } from "../../bench/lib/text.ts";

/** The full form runs every scenario at its stated size, and is the only one that checks times. */
export const FULL = process.env.FAULTS === "full";
export const SEED = Number(process.env.FAULTS_SEED ?? 1);

export const sized = (quick, full) => (FULL ? full : quick);

/** Seeded text and numbers. The seed fixes what is sent and when faults strike, but not the scheduler. */
export const chance = textMaker(SEED);

export function report(scenario, figures) {
  console.log(`${scenario}: ${JSON.stringify(figures)}`);
}
