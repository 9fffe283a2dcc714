/** In this tab, which the client may be watching, and without leaving a spent request in the history. */
export async function leaveFor(url: string): Promise<unknown> {
  return location.replace(url);
}
