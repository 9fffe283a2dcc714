import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { Button } from "./Button.tsx";
import { Stack } from "./Stack.tsx";
import { Empty, Loaded } from "./States.tsx";

const RETRY_AFTER_MS = 2000;

/** `load` tells whether the module has arrived. */
type Chunk<Module> = StoreApi<{ module?: Module; load(): Promise<boolean> }>;

/** Web code that the first screen does without. */
export function laterChunk<Module>(download: () => Promise<Module>): Chunk<Module> {
  return createStore((set) => ({
    load: () =>
      download().then(
        (module) => {
          set({ module });
          return true;
        },
        () => false,
      ),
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
  const { module, load } = useStore(chunk);
  if (!module) return <Pending load={load} />;
  const Arrived = pick(module);
  return <Arrived {...props} />;
}

/** It keeps trying, because a reload with no network can lose the whole app. Only a new version needs one. */
function Pending({ load }: { load(): Promise<boolean> }): ReactNode {
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    const attempt = async (): Promise<unknown> => (await load()) || setFailures(failures + 1);
    if (failures === 0) return void attempt();
    const timer = setTimeout(attempt, RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [load, failures]);
  return (
    <Stack padding="l">
      {failures === 0 ? (
        <Loaded query={{ data: undefined, error: null, refetch: load }}>{() => null}</Loaded>
      ) : (
        <Empty text="This could not be loaded. It opens once you are back online. If you already are, reload.">
          <Button label="Reload" onPress={() => location.reload()} />
        </Empty>
      )}
    </Stack>
  );
}
