import { UNTITLED } from "@wiki/contract/documents";
import { limits, TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import type { Snapshot } from "../../data/drafts/entry.ts";
import { pickFiles } from "../../data/files";
import { Button } from "../../ui/Button.tsx";
import { useColumn } from "../../ui/List.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { usePreferences } from "../../ui/preferences.ts";
import { Stack } from "../../ui/Stack.tsx";
import { useShortcut } from "../../ui/shortcuts";
import { TextField } from "../../ui/TextField.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { space, typography, useColors, useLayout } from "../../ui/theme.ts";
import { useAttach } from "../attachments/useAttach.ts";
import { FolderPicker } from "../folders/FolderPicker.tsx";
import { Screen } from "../frame/Screen.tsx";
import { useGo } from "../frame/screens.ts";
import { BodyEditor } from "./BodyEditor";
import type { BodyHandle } from "./body-editor.ts";
import { EditorToolbar } from "./EditorToolbar.tsx";
import { FormatBar } from "./FormatBar.tsx";
import { SaveProblem } from "./SaveProblem.tsx";
import { caret, withLineEndsOf, withPlainLineEnds } from "./text-edits.ts";
import { useWriting } from "./useWriting.ts";

export function Editor({
  id,
  fetched,
  line,
}: {
  id: string;
  fetched: Snapshot;
  line: number | undefined;
}): ReactNode {
  const go = useGo();
  const colors = useColors();
  const column = useColumn();
  const { wide } = useLayout();
  const autoSave = usePreferences((preferences) => preferences.autoSave);
  const page = useWriting(id, fetched);
  const { title, body, folderId } = page.content;
  const plainBody = useMemo(() => withPlainLineEnds(body), [body]);
  const bodyEditor = useRef<BodyHandle>(null);
  const [pasteRefused, setPasteRefused] = useState(false);
  const [startsBlank] = useState(page.status === undefined);
  const isOnServer = Boolean(page.entry?.base.version || fetched.version);

  useShortcut("mod+s", page.save);
  // So that reloading the address opens the saved page, not a blank one.
  useEffect(() => {
    if (isOnServer) go.setParams({ isNew: undefined, folderId: undefined });
  }, [go, isOnServer]);

  function setAutoSave(on: boolean): void {
    usePreferences.setState({ autoSave: on });
    void page.dispatch(on ? { type: "saveAsked", auto: true } : { type: "held" });
  }

  const attach = useAttach({
    id,
    isOnServer,
    save() {
      page.edit({ title: title || UNTITLED });
      void page.save();
    },
    insert: (insert) =>
      bodyEditor.current?.run((_, { to }) => ({ from: to, to, insert, select: caret(to + insert.length) })),
  });
  const formatBar = (
    <FormatBar
      onAttach={() => pickFiles().then(attach)}
      onCommand={(command) => bodyEditor.current?.run(command)}
    />
  );
  return (
    <Screen title={title.trim() || UNTITLED}>
      <Stack gap={wide ? "s" : undefined} style={[column, { paddingTop: wide ? space.l : space.s }]}>
        <EditorToolbar id={id} page={page} status={pasteRefused ? "Too large" : page.status} />
        {pasteRefused ? (
          <Notice tint="danger" text={TOO_LARGE_MESSAGE}>
            <Button kind="quiet" label="Dismiss" onPress={() => setPasteRefused(false)} />
          </Notice>
        ) : (
          <SaveProblem page={page} />
        )}
        <TextField
          label="Title"
          hideLabel
          placeholder="Title"
          autoFocus={startsBlank}
          limit={limits.title}
          value={title}
          onChangeText={(text) => page.edit({ title: text.replace(/[\r\n]+/g, " ") })}
          returnKeyType="next"
          onSubmit={() => bodyEditor.current?.focus()}
          blurOnSubmit={false}
          style={[
            typography.heading2,
            {
              minHeight: 48,
              marginHorizontal: -space.s,
              paddingHorizontal: space.s,
              borderWidth: 0,
              backgroundColor: "transparent",
            },
          ]}
        />
        <Stack
          row
          wrap
          gap={wide ? "m" : undefined}
          style={{ paddingBottom: wide ? space.s : 0, borderBottomWidth: 1, borderColor: colors.divider }}
        >
          <Stack style={{ flexGrow: 1, flexBasis: 140, paddingRight: space.m }}>
            <FolderPicker
              label="Folder"
              quiet
              value={folderId}
              onChange={(chosen) => page.edit({ folderId: chosen })}
            />
          </Stack>
          {wide && formatBar}
          <Switch label="Auto-save" value={autoSave} onChange={setAutoSave} />
        </Stack>
      </Stack>
      <BodyEditor
        ref={bodyEditor}
        value={plainBody}
        line={line}
        autoFocus={!startsBlank}
        onChange={(text) => {
          setPasteRefused(false);
          page.edit({ body: withLineEndsOf(body, text) });
        }}
        onFiles={attach}
        onRefusedPaste={() => setPasteRefused(true)}
      />
      {!wide && <Stack style={{ backgroundColor: colors.sidebar }}>{formatBar}</Stack>}
    </Screen>
  );
}
