import { type ComponentType, type ReactNode, useEffect } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { Button } from "./Button.tsx";
import { Empty } from "./States.tsx";

type Chunk<Module> = StoreApi<{ module?: Module; failed?: boolean; load(): void }>;

/** Web code that the first screen does without. */
export function laterChunk<Module>(download: () => Promise<Module>): Chunk<Module> {
  return createStore((set) => ({
    load() {
      download().then(
        (module) => set({ module }),
        () => set({ failed: true }),
      );
    },
  }));
}

interface LaterProps<Module, Props> {
  chunk: Chunk<Module>;
  pick(module: Module): ComponentType<Props>;
  props: Props;
}

/** One of a chunk's components, once it has arrived. Suspense would add 300 ms to a quick download. */
export function Later<Module, Props extends object>({
  chunk,
  pick,
  props,
}: LaterProps<Module, Props>): ReactNode {
  const { module, failed, load } = useStore(chunk);
  useEffect(load, [load]);
  if (module) {
    const Loaded = pick(module);
    return <Loaded {...props} />;
  }
  return (
    failed && (
      <Empty text="This could not be loaded. Check your connection and reload.">
        <Button label="Reload" onPress={() => location.reload()} />
      </Empty>
    )
  );
}
