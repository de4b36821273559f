// This import comes first: modules of the app read time zones as they load.
import "./services/device/preparePlatform";
import { registerRootComponent } from "expo";
import { App } from "./App.js";

registerRootComponent(App);
