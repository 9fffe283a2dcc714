import { getMe } from "@wiki/contract/account";
import Bell from "lucide-react-native/icons/bell";
import Cpu from "lucide-react-native/icons/cpu";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import QrCode from "lucide-react-native/icons/qr-code";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useRead } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { SingleKeysSwitch } from "../../ui/Toggle.tsx";
import { Page } from "../frame/Page.tsx";
import { useGo } from "../frame/screens.ts";
import { NotificationsSheet } from "../notifications/NotificationsSheet.tsx";
import { DeleteAccountSheet } from "./DeleteAccountSheet.tsx";
import { Devices } from "./Devices.tsx";
import { ExportRow } from "./ExportRow.tsx";
import { ImportSheet } from "./ImportSheet.tsx";
import { PasswordSheet } from "./PasswordSheet.tsx";
import { PhoneSheet } from "./PhoneSheet.tsx";
import { SignOutRow } from "./SignOutRow.tsx";

export function AccountScreen(): ReactNode {
  const go = useGo();
  const remembered = useUser();
  const user = useRead(getMe, {}).data ?? remembered;
  const [sheet, setSheet] = useState<"password" | "phone" | "import" | "notifications" | "delete">();
  const close = (): void => setSheet(undefined);
  return (
    <Page title="Account">
      <Section title="Signing in" hint={user.email}>
        <Row
          icon={KeyRound}
          title={user.hasPassword ? "Change password" : "Set a password"}
          detail="An e-mailed link always works too"
          onPress={() => setSheet("password")}
        />
        <Row
          icon={QrCode}
          title="Sign in a phone"
          detail="By scanning a code"
          onPress={() => setSheet("phone")}
        />
        <SignOutRow />
      </Section>
      <Devices />

      <Section title="Your workspace">
        {!user.guest && (
          <Row
            icon={Cpu}
            title="Model"
            detail="Which AI does your scheduled tasks"
            onPress={() => go.navigate("Model")}
          />
        )}
        {!user.guest && (
          <Row
            icon={Upload}
            title="Import"
            detail="From Obsidian, Notion, Outline or Markdown files"
            onPress={() => setSheet("import")}
          />
        )}
        {!user.guest && <ExportRow />}
        {!user.guest && <Row icon={Bell} title="Notifications" onPress={() => setSheet("notifications")} />}
        <Row
          icon={Lock}
          title="Privacy"
          detail="What is stored, where, and who receives it"
          onPress={() => go.navigate("Help", { tab: "reference" })}
        />
        <Row icon={Trash} tone="danger" title="Delete account" onPress={() => setSheet("delete")} />
      </Section>
      {Platform.OS === "web" && (
        <Section title="Keyboard">
          <SingleKeysSwitch />
        </Section>
      )}
      {sheet === "password" && <PasswordSheet onClose={close} />}
      {sheet === "phone" && <PhoneSheet onClose={close} />}
      {sheet === "import" && <ImportSheet onClose={close} />}
      {sheet === "notifications" && <NotificationsSheet onClose={close} />}
      {sheet === "delete" && <DeleteAccountSheet onClose={close} />}
    </Page>
  );
}
