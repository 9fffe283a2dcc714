// What can be checked of the phone apps with no native SDK.
import { cpSync, globSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import settings from "../app/app.json" with { type: "json" };
import manifest from "../package.json" with { type: "json" };
import { root, run } from "./commands.ts";

const { ios, android, scheme } = settings.expo;
const PREBUILD_INPUTS = [
  "package.json",
  "app/package.json",
  "app/app.json",
  "app/app.config.js",
  "app/assets",
];

/** The generated files, and what each must hold. */
const EXPECTED: Record<string, string[]> = {
  "ios/*.xcodeproj/project.pbxproj": [`PRODUCT_BUNDLE_IDENTIFIER = "${ios.bundleIdentifier}"`],
  "ios/*/Info.plist": [
    `<string>${scheme}</string>`,
    `<string>${manifest.version}</string>`,
    "<key>NSAllowsLocalNetworking</key> <true/>",
    "<key>BGTaskSchedulerPermittedIdentifiers</key>",
  ],
  "ios/*/Images.xcassets/AppIcon.appiconset/Contents.json": [".png"],
  "ios/*/SplashScreen.storyboard": ['image="SplashScreenLogo"'],
  "android/app/build.gradle": [`applicationId '${android.package}'`, `versionName "${manifest.version}"`],
  "android/app/src/main/AndroidManifest.xml": [
    `android:scheme="${scheme}"`,
    'android:usesCleartextTraffic="true"',
    "@drawable/notification_icon",
  ],
  "android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml": ["<monochrome"],
  "android/app/src/main/res/values/styles.xml": ["@drawable/splashscreen_logo"],
};

/** Catches imports that only the web accepts. */
export function exportBundles(): Promise<string> {
  const options = "-p ios -p android --no-bytecode --no-minify --output-dir .cache/phones";
  return run("expo", ["export", ...options.split(" ")], { cwd: join(root, "app") });
}

/** Works on a copy, because prebuild rewrites package.json and replaces a developer's own native projects. */
export async function checkNativeProjects(): Promise<string> {
  const copy = join(root, "app", ".cache", "prebuild");
  const cwd = join(copy, "app");
  try {
    for (const input of PREBUILD_INPUTS) cpSync(join(root, input), join(copy, input), { recursive: true });
    const template = join(root, "node_modules/expo/template.tgz");
    await run("expo", ["prebuild", "--no-install", "--template", template], { cwd });
    const missing = Object.entries(EXPECTED).flatMap(([pattern, texts]) => {
      const [file] = globSync(pattern, { cwd });
      const content = file ? readFileSync(join(cwd, file), "utf8").replace(/\s+/g, " ") : "";
      return texts.filter((text) => !content.includes(text)).map((text) => `${pattern} lacks ${text}`);
    });
    if (missing.length > 0) throw new Error(missing.join("\n"));
    return "The iOS and Android projects have their identifiers, version, URL scheme, icons and splash.";
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
}
