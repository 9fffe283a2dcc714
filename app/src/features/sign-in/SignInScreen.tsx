import { CommonActions } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { serverUrl } from "../../data/device";
import { followSignInElsewhere, useSession } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { PlainPage } from "../frame/PlainPage.tsx";
import { useGo } from "../frame/screens.ts";
import { AddressForm } from "./AddressForm.tsx";
import { CodeForm } from "./CodeForm.tsx";
import { ConfirmLink } from "./ConfirmLink.tsx";
import { takeDestination } from "./destination.ts";
import { useFragment } from "./fragment";
import { ServerForm } from "./ServerForm.tsx";

export function SignInScreen(): ReactNode {
  const fragment = useFragment();
  const token = fragment.get("token");
  const signedIn = useSession((session) => Boolean(session.user));
  const endedFor = useSession((session) => session.endedFor);
  const [email, setEmail] = useState(endedFor ?? "");
  const [mailed, setMailed] = useState(false);
  const [choosingServer, setChoosingServer] = useState(serverUrl() === "");
  useEffect(followSignInElsewhere, []);

  if (token && (serverUrl() || fragment.has("server"))) {
    return (
      <PlainPage title="Welcome">
        <ConfirmLink key={token} token={token} />
      </PlainPage>
    );
  }
  if (signedIn) return <Onwards />;
  if (choosingServer) {
    return (
      <PlainPage title="Your server">
        <ServerForm onChosen={() => setChoosingServer(false)} />
      </PlainPage>
    );
  }
  return mailed ? (
    <PlainPage title="Check your e-mail">
      <CodeForm email={email} onStartOver={() => setMailed(false)} />
    </PlainPage>
  ) : (
    <PlainPage title="Sign in">
      {endedFor && (
        <Notice text="This device was signed out. Any unsaved changes to pages are sent once you sign in again." />
      )}
      <AddressForm
        email={email}
        firstAccountKey={fragment.get("first") ?? undefined}
        onMailed={(address) => {
          setEmail(address);
          setMailed(true);
        }}
      />
      {Platform.OS !== "web" && (
        <Button
          kind="quiet"
          label={`Change the server (${new URL(serverUrl()).host})`}
          onPress={() => setChoosingServer(true)}
        />
      )}
    </PlainPage>
  );
}

/** Somebody who is signed in has nothing to do here. */
function Onwards(): ReactNode {
  const go = useGo();
  useEffect(
    () => go.dispatch(CommonActions.reset(takeDestination() ?? { routes: [{ name: "Dashboard" }] })),
    [go],
  );
  return null;
}
