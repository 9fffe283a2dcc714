import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { serverUrl } from "../../data/device";
import { Button } from "../../ui/Button.tsx";
import { PlainPage } from "../frame/PlainPage.tsx";
import { AddressForm } from "./AddressForm.tsx";
import { CodeForm } from "./CodeForm.tsx";
import { ConfirmLink } from "./ConfirmLink.tsx";
import { useFragment } from "./fragment";
import { ServerForm } from "./ServerForm.tsx";

export function SignInScreen(): ReactNode {
  const fragment = useFragment();
  const token = fragment.get("token");
  const [spentToken, setSpentToken] = useState<string>();
  const [email, setEmail] = useState("");
  const [mailed, setMailed] = useState(false);
  const [choosingServer, setChoosingServer] = useState(serverUrl() === "");

  if (choosingServer) {
    return (
      <PlainPage title="Your server">
        <ServerForm onChosen={() => setChoosingServer(false)} />
      </PlainPage>
    );
  }
  if (token && token !== spentToken) {
    return (
      <PlainPage title="Welcome">
        <ConfirmLink
          key={token}
          token={token}
          next={fragment.get("next")}
          onStartOver={() => setSpentToken(token)}
        />
      </PlainPage>
    );
  }
  return mailed ? (
    <PlainPage title="Check your e-mail">
      <CodeForm email={email} onStartOver={() => setMailed(false)} />
    </PlainPage>
  ) : (
    <PlainPage title="Sign in">
      <AddressForm
        email={email}
        firstAccountKey={fragment.get("first") ?? undefined}
        onMailed={(address) => {
          setEmail(address);
          setMailed(true);
        }}
      />
      {Platform.OS !== "web" && (
        <Button kind="quiet" label="Change the server" onPress={() => setChoosingServer(true)} />
      )}
    </PlainPage>
  );
}
