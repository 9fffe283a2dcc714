import type { ReactNode } from "react";
import type { MagnifierProps } from "./Magnifier.tsx";

/** A browser zooms by itself. */
export function Magnifier({ children }: MagnifierProps): ReactNode {
  return children;
}
