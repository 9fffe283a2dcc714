import { listBacklinks } from "@wiki/contract/links";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useState } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { useGo } from "../frame/screens.ts";

export function Backlinks({ id }: { id: string }): ReactNode {
  const go = useGo();
  const { data } = useList(listBacklinks, { id });
  const [shown, setShown] = useState(20);
  if (!data?.length) return null;
  return (
    <Stack>
      <Text variant="label" tone="secondary" heading={2}>
        Linked from
      </Text>
      {data.slice(0, shown).map((page) => (
        <Row
          key={page.id}
          icon={FileText}
          title={page.title}
          onPress={() => go.push("Document", { id: page.id })}
        />
      ))}
      {data.length > shown && <Button kind="quiet" label="Show more" onPress={() => setShown(shown + 100)} />}
    </Stack>
  );
}
