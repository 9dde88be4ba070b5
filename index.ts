// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createPhoneAdapters } from "@/platform/native/phoneAdapters";

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
