import "./src/data/no-eval.ts";
import { registerRootComponent } from "expo";
import { App } from "./src/shell/App.tsx";
import { keepAppForOffline } from "./src/shell/offline-app";

keepAppForOffline();
registerRootComponent(App);
