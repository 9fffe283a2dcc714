export const KB = 1024;
export const MB = 1024 * KB;

/** Lengths count Unicode code points. Names that end in `Bytes` count UTF-8 bytes. */
export const limits = {
  folderName: 80,
  folderDepth: 32,
  folders: 20_000,
  title: 200,
  bodyBytes: 500 * KB,
  /** Further links on a page still open, but give no backlink. */
  backlinksFromPage: 2000,
  pastedHtmlBytes: 100 * KB,
  comment: 4000,
  quote: 1000,
  briefName: 80,
  rule: 500,
  rules: 50,
  behaviour: 8000,
  memory: 2000,
  label: 80,
  summary: 20_000,
  password: { min: 10, max: 200 },
  // A full page of control characters takes six times its size once escaped as JSON.
  requestBytes: 4 * MB,
  pageSize: 50,
} as const;

/** How many of agents' proposals may wait for the owner. */
export const reviewLimits = {
  memories: { fromConnection: 200, inAll: 1000 },
  suggestions: { fromConnection: 50, inAll: 250 },
  actions: { fromConnection: 50, inAll: 250 },
} as const;

export const TOO_LARGE_MESSAGE = "This document is too large – split it or paste plain text.";
