import { newId } from "../../core/ids.ts";

export function sampleMail(): { from: string; subject: string; text: string; messageId: string } {
  return {
    from: "Sample sender <sample@example.com>",
    subject: "Fwd: Your electricity tariff changes on 1 March",
    messageId: newId(),
    text: `Is this still a good deal?

---------- Forwarded message ---------
From: Example Energy <news@example.com>
Subject: Your electricity tariff changes on 1 March

This is a sample mail, to show how forwarding works.

From 1 March your unit price rises from 28 to 33 cents a kWh. Until 14 February you can fix it at 30 cents for two years, or leave without a fee.`,
  };
}
