/** A reason why the server cannot start, worded for the operator and shown without a stack. */
export class StartError extends Error {}
