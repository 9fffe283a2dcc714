import { getModel } from "@wiki/contract/models";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { useGo } from "../frame/screens.ts";

/** Says what the built-in runner thinks with, and leads to its set-up. */
export function ModelNotice(): ReactNode {
  const go = useGo();
  const { data } = useRead(getModel, {});
  if (!data) return null;
  const { inUse } = data;
  return (
    <Notice
      text={
        inUse
          ? `The built-in runner uses ${inUse.model} at ${inUse.host}.`
          : "With no AI model, the built-in runner only lists what is in the folder, and cannot act on comments."
      }
    >
      <Button
        kind="quiet"
        label={inUse ? "Change model" : "Set up a model"}
        onPress={() => go.navigate("Model")}
      />
    </Notice>
  );
}
