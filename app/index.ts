import { registerRootComponent } from "expo";
import { App } from "./src/shell/App.tsx";

registerRootComponent(App);
