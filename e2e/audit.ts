import axe from "axe-core";
import { expect } from "./fixtures.ts";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Watches a page from now on. `check` looks at what it shows, and adds to `findings`. */
export async function auditor(page, server) {
  const findings = [];
  const loading = new Set();
  const themes = ["light", "dark"];
  let view = "start";
  const report = (finding) => findings.push(`${view}: ${finding}`);
  page.on(
    "console",
    (message) => message.type() === "error" && report(`${message.text()} ${message.location().url}`),
  );
  page.on("pageerror", (error) => report(error.message));
  page.on("request", (request) => {
    if (new URL(request.url()).origin !== server.url) report(`asked for ${request.url()}`);
    if (request.isNavigationRequest()) loading.clear();
    loading.add(request);
  });
  for (const end of ["requestfinished", "requestfailed"]) page.on(end, (request) => loading.delete(request));

  async function settle() {
    await page.locator("h1").first().waitFor({ state: "attached" });
    const busy = async () => loading.size + (await page.evaluate(countMoving)) + loading.size;
    await expect.poll(busy, { intervals: [20] }).toBe(0);
  }

  /** Goes there as the browser's Back does, which spares loading the app and axe again. */
  async function visit(path) {
    const before = await page.getByRole("main").elementHandle();
    await page.evaluate((url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, path);
    await before.waitForElementState("hidden");
  }

  async function picture() {
    const file = `${page.viewportSize().width} ${themes[0]} ${view}.png`.replace(/[^\w.]+/g, "-");
    if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${file}` });
  }

  async function checkLayout(name) {
    view = name;
    await settle();
    (await page.evaluate(findLayoutFaults)).forEach(report);
    await picture();
  }

  async function checkWithAxe(rules) {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    for (const finding of await page.evaluate(findAxeFaults, rules)) report(`${themes[0]}: ${finding}`);
  }

  async function check(name) {
    await checkLayout(name);
    await checkWithAxe(WCAG_22_AA);
    // Only the colours differ between the themes, and the next check starts in the one that this ends in.
    await page.emulateMedia({ colorScheme: themes.reverse()[0] });
    await settle();
    await checkWithAxe(["color-contrast", "link-in-text-block"]);
    await picture();
  }
  return { findings, visit, check, checkLayout };
}

// The rest runs in the page.

async function countMoving() {
  await document.fonts.ready;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const animations = document.getAnimations();
  for (const animation of animations) animation.finish();
  return animations.length + document.querySelectorAll("[aria-label=Loading]").length;
}

async function findAxeFaults(runOnly) {
  const { violations } = await window.axe.run({ runOnly, resultTypes: ["violations"], preload: false });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} in ${nodes.length}, such as ${nodes[0].html.slice(0, 200)}`);
}

function findLayoutFaults() {
  const faults = [];
  const name = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());

  // The app clips what sticks out, so the window never scrolls: look at each scroller and each box.
  for (const element of shown("body, body *")) {
    const { overflowX, overflowY } = getComputedStyle(element);
    const scrollsByDesign = element.parentElement.closest("[data-sideways]") || "sideways" in element.dataset;
    if (scrollsByDesign || element.closest("[aria-hidden=true]")) continue;
    const { left, right } = element.getBoundingClientRect();
    const inText = getComputedStyle(element).display === "inline";
    if (!inText && (left < -1 || right > innerWidth + 1)) faults.push(`${name(element)} leaves the window`);
    const scrolls = overflowX === "auto" || overflowY === "auto";
    if (scrolls && element.scrollWidth > element.clientWidth + 1)
      faults.push(`${name(element)} scrolls sideways`);
  }

  const least = matchMedia("(pointer: fine)").matches ? 32 : 48;
  const roles = ["button", "link", "tab", "radio", "checkbox", "switch"].map((role) => `[role=${role}]`);
  for (const control of shown([...roles, "input", "textarea"].join())) {
    const { width, height } = control.getBoundingClientRect();
    if (getComputedStyle(control).display !== "inline" && Math.min(width, height) < least - 0.5)
      faults.push(`${name(control)} is a target of ${Math.round(width)} by ${Math.round(height)} px`);
  }

  // A short word that is broken or cut off has been squeezed by its neighbours.
  for (const text of shown("[dir=auto]:not(input, textarea)")) {
    if (!/^\S{2,12}$/.test(text.textContent) || text.childElementCount > 0) continue;
    const range = new Range();
    range.selectNodeContents(text);
    if (
      range.getBoundingClientRect().width > text.getBoundingClientRect().width + 1 ||
      new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
    )
      faults.push(`${name(text)} is squeezed`);
  }

  const titles = shown("h1");
  if (titles.length !== 1) faults.push(`it has ${titles.length} main headings`);
  if (!/^.+ · Workspace Wiki$/.test(document.title) || /undefined|[a-z][A-Z]/.test(document.title))
    faults.push(`its title is "${document.title}"`);
  return [...new Set(faults)];
}
