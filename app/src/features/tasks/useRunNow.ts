import { runTask, type Task } from "@wiki/contract/tasks";
import { useAction } from "../../data/queries.ts";
import { showToast } from "../../ui/Toasts.tsx";
import { useGo } from "../frame/screens.ts";

export function useRunNow(task: Task): () => void {
  const go = useGo();
  const run = useAction(runTask, {
    onSuccess: ({ id }) =>
      showToast(task.doneBy === "agent" ? "Waiting for a connected agent" : "Run started", {
        label: "View",
        onPress: () => go.navigate("Run", { id }),
      }),
    onError: (error) => showToast(error.message),
  });
  return () => run.mutate({ id: task.id });
}
