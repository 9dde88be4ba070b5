import { openSettings } from "expo-linking";
import { Appearance } from "react-native";
import type { SystemSettings } from "../system";

export const systemSettings: SystemSettings = {
	openAppSettings: openSettings,
	setAppearance: (appearance) =>
		Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
