// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/App";
import { createPhoneAdapters } from "@/platform/native/phoneAdapters";

// StartUpGate hides it once the fonts are loaded and the archive is open.
SplashScreen.preventAutoHideAsync();

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
