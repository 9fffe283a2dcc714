import { expect, test } from "vitest";
import { dark, light } from "./palette.ts";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function lowestContrast(palette, inks, grounds) {
  const pairs = inks.flatMap((ink) =>
    grounds.map((ground) => [ink, ground].map((role) => luminance(palette[role]) + 0.05)),
  );
  return Math.min(...pairs.map((pair) => Math.max(...pair) / Math.min(...pair)));
}

test.each(Object.entries({ light, dark }))("the %s palette meets WCAG AA on every surface", (_, palette) => {
  const grounds = ["page", "card", "sidebar", "actionTint", "aiTint", "addedTint", "dangerTint"];
  expect(
    lowestContrast(palette, ["text", "secondary", "action", "ai", "added", "danger"], grounds),
  ).toBeGreaterThan(4.5);
  expect(lowestContrast(palette, ["onFill"], ["action", "danger"])).toBeGreaterThan(4.5);
  expect(lowestContrast(palette, ["border"], grounds)).toBeGreaterThan(3);
});
