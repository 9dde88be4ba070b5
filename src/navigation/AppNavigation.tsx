import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
	createStaticNavigation,
	DarkTheme,
	DefaultTheme,
	type StaticParamList,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { OverlayProvider } from "@/components/ui/OverlayProvider";
import { ArchiveScreen } from "@/features/archive/ArchiveScreen";
import { AdjustScreen } from "@/features/capture/AdjustScreen";
import { CaptureScreen } from "@/features/capture/CaptureScreen";
import { EntryDetailScreen } from "@/features/entry/EntryDetailScreen";
import { EntryEditScreen } from "@/features/entry/EntryEditScreen";
import { ImageViewerScreen } from "@/features/entry/ImageViewerScreen";
import { OrganiseScreen } from "@/features/organise/OrganiseScreen";
import { HelpScreen } from "@/features/settings/HelpScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { useTheme } from "@/theme/themeContext";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator({
	screenOptions: { headerShown: false },
	tabBar: (props) => <TabBar {...props} />,
	screens: { Archive: ArchiveScreen, Organise: OrganiseScreen, Settings: SettingsScreen },
});

// No screen is a native modal: iOS would draw it above the sheets and dialogs.
const RootStack = createNativeStackNavigator({
	screenOptions: { headerShown: false },
	layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
	screens: {
		Tabs,
		Capture: { screen: CaptureScreen, options: { animation: "slide_from_bottom" } },
		// Dragging a handle near the edge must not start the back gesture.
		Adjust: { screen: AdjustScreen, options: { animation: "fade", gestureEnabled: false } },
		EntryEdit: EntryEditScreen,
		EntryDetail: EntryDetailScreen,
		ImageViewer: {
			screen: ImageViewerScreen,
			options: { animation: "fade", gestureEnabled: false },
		},
		Privacy: PrivacyScreen,
		Help: HelpScreen,
	},
});

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StaticParamList<typeof RootStack> {}
	}
}

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
	const { scheme, colors } = useTheme();
	const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
	return (
		<Navigation
			theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
		/>
	);
}
