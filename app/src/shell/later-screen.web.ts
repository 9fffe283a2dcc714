import { createElement } from "react";
import { editorChunk } from "../features/editor/BodyEditor.web.tsx";
import { Later, laterChunk } from "../ui/later-chunk.tsx";
import type * as onPhones from "./later-screen.ts";

const chunk = laterChunk(() => import("./later-screens.ts"));

export const laterScreen: typeof onPhones.laterScreen = (pick) => (props) =>
  createElement(Later<typeof import("./later-screens.ts"), typeof props>, { chunk, pick, props });

/** Once the first screen is drawn, so that no later one waits, or needs a network that has gone by then. */
export function prefetchScreens(): void {
  setTimeout(() => chunk.getState().load().then(editorChunk.getState().load), 500);
}
