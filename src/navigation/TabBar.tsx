import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Camera from "lucide-react-native/icons/camera";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Settings2 from "lucide-react-native/icons/settings-2";
import Tags from "lucide-react-native/icons/tags";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingBar, FloatingBarItem } from "@/components/ui/FloatingBar";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useArchiveView } from "@/stores/appContext";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES } from "@/theme/tokens";

const TAB_ICONS = { Archive: LayoutGrid, Organise: Tags, Settings: Settings2 };
type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const isSelectingOrSearching = useArchiveView(
		(view) => view.selectedIds !== null || view.searchText !== null,
	);
	// The selection bar or the keyboard takes this position.
	if (isSelectingOrSearching && state.routes[state.index].name === "Archive") return null;

	function openTab({ key, name }: { key: string; name: string }): void {
		navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
		navigation.navigate(name);
	}

	return (
		<FloatingBar
			role="tablist"
			accessory={
				<Touchable
					aria-label={t("common.captureBoard")}
					onPress={() => navigation.navigate("Capture")}
					style={styles.cameraButton}
				>
					<Icon icon={Camera} size={26} color="onAccent" />
				</Touchable>
			}
		>
			{state.routes.map((route, index) => (
				<FloatingBarItem
					key={route.key}
					icon={TAB_ICONS[route.name as TabName]}
					label={t(`common.tabs.${route.name as TabName}`)}
					isSelected={index === state.index}
					onPress={() => openTab(route)}
				/>
			))}
		</FloatingBar>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	cameraButton: {
		width: SIZES.bottomBar,
		height: SIZES.bottomBar,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		backgroundColor: colors.accent,
		boxShadow: shadows.accent,
	},
}));
