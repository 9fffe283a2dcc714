import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { unsentDraftCount } from "../../data/drafts/store.ts";
import { signOutAndClearDevice } from "../../data/sign-out.ts";
import { Confirm } from "../../ui/Confirm.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";

export function SignOutRow(): ReactNode {
  const leave = useMutation({ mutationFn: signOutAndClearDevice });
  const [unsent, setUnsent] = useState(0);
  return (
    <>
      <Row
        icon={LogOut}
        title="Sign out"
        onPress={() => (unsentDraftCount() > 0 ? setUnsent(unsentDraftCount()) : leave.mutate())}
      />
      {unsent > 0 && (
        <Confirm
          title="Sign out and lose unsaved changes?"
          message={`${unsent === 1 ? "1 page has" : `${unsent} pages have`} changes that are on this device only. Signing out removes them.`}
          verb="Sign out"
          action={leave}
          onConfirm={() => leave.mutate()}
          onClose={() => setUnsent(0)}
        />
      )}
      <Problem error={leave.error} />
    </>
  );
}
