import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { signOut } from "../../data/session.ts";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";

export function SignOutRow(): ReactNode {
  const leave = useMutation({ mutationFn: signOut });
  return (
    <>
      <Row icon={LogOut} title="Sign out" onPress={() => leave.mutate()} />
      <Problem error={leave.error} />
    </>
  );
}
