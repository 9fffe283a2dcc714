import { type Approval, SEND_EMAIL } from "@wiki/contract/approvals";
import { type ReactNode, useMemo } from "react";
import { Notice } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Span, Text } from "../../ui/Text.tsx";
import { space, useColors } from "../../ui/theme.ts";
import { fieldsOf, reveal, revealAsText } from "./reveal.ts";

const mailNames: Record<string, string> = { to: "To", subject: "Subject", text: "Message" };

/** The whole request as plain text: no Markdown, no links and nothing cut short. */
export function ActionContent({ approval: { action, payload } }: { approval: Approval }): ReactNode {
  const colors = useColors();
  const isMail = action === SEND_EMAIL;
  const fields = useMemo(
    () => fieldsOf(payload).map(({ name, value }) => ({ name, stretches: reveal(value) })),
    [payload],
  );
  const hides = fields.some(
    ({ name, stretches }) => revealAsText(name) !== name || stretches.some(({ hidden }) => hidden),
  );
  return (
    <Stack gap="m">
      {hides && (
        <Notice
          tint="danger"
          text="This holds invisible or direction-changing characters. They are spelt out below as [U+…]."
        />
      )}
      {isMail && /[^ -~]/.test(String(payload.to)) && (
        <Notice
          tint="danger"
          text="The address has letters outside a–z, which can imitate a familiar address. Check it closely."
        />
      )}
      {fields.length === 0 && <Text tone="secondary">The agent gave no details.</Text>}
      {fields.map(({ name, stretches }, position) => (
        // The rule shows where a value ends, so its text cannot pass for another field.
        <Stack
          key={position}
          style={{ borderLeftWidth: 2, borderColor: colors.divider, paddingLeft: space.m }}
        >
          <Text variant="label" tone="secondary">
            {isMail ? mailNames[name] : revealAsText(name)}
          </Text>
          <Text selectable>
            {stretches.map(({ text, hidden }, index) => (
              <Span
                key={index}
                tone={hidden ? "danger" : undefined}
                style={hidden && { backgroundColor: colors.dangerTint }}
              >
                {text}
              </Span>
            ))}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
