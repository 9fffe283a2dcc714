/** The passage selected on the page. On phones a long press quotes one instead. */
export function useSelectedText(): string {
  return "";
}
