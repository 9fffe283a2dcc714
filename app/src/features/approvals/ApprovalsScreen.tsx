import { getApprovalNotice, listApprovals, setApprovalNotice } from "@wiki/contract/approvals";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { List } from "../../ui/List.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Tabs } from "../../ui/Tabs.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import type { ScreenProps } from "../frame/screens.ts";
import { ApprovalCard } from "./ApprovalCard.tsx";
import { PastApproval } from "./PastApproval.tsx";

const views = [
  { value: "pending", label: "Waiting" },
  { value: "closed", label: "History" },
] as const;

export function ApprovalsScreen({ route, navigation }: ScreenProps<"Approvals">): ReactNode {
  const state = route.params?.tab === "closed" ? "closed" : "pending";
  const query = useList(listApprovals, { state });
  const waiting = state === "pending";
  return (
    <Page title="Approvals" fill>
      <List
        key={state}
        query={query}
        extraData={query.data}
        gap={waiting ? "l" : undefined}
        itemHeight={waiting ? 320 : undefined}
        header={
          <Stack gap="m">
            <Tabs
              label="Approvals"
              options={views}
              value={state}
              onChange={(tab) => navigation.setParams({ tab })}
            />
            {/* Above a card it would push the verdict off a phone's screen. */}
            {(!waiting || query.data?.length === 0) && <NoticeSwitch />}
          </Stack>
        }
        empty={
          <Empty
            icon={placeIcons.Approvals}
            text={
              waiting
                ? "Nothing waits for you. When an agent wants to send or post something, it asks here."
                : "What you approve or deny is listed here."
            }
          />
        }
        renderItem={(approval, position) =>
          waiting ? (
            <ApprovalCard approval={approval} position={position} />
          ) : (
            <PastApproval approval={approval} />
          )
        }
      />
    </Page>
  );
}

function NoticeSwitch(): ReactNode {
  const online = useOnline();
  const setting = useRead(getApprovalNotice, {}).data;
  const change = useAction(setApprovalNotice);
  return (
    <>
      <Switch
        label="E-mail me when approvals wait"
        hint="At most once an hour, and never with the content."
        value={(change.isPending ? change.variables : setting)?.enabled ?? false}
        disabled={!online || !setting}
        onChange={(enabled) => change.mutate({ enabled })}
      />
      <Problem error={change.error} />
    </>
  );
}
