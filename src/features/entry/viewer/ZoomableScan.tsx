import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScanImage } from "@/components/entries/ScanImage";
import { IconButton } from "@/components/ui/IconButton";
import type { Size } from "@/domain/geometry/quad";
import type { Entry } from "@/domain/models";
import { findHighlightBoxes } from "@/domain/search/findHighlightBoxes";
import { SPACING } from "@/theme/tokens";
import { useZoom } from "./useZoom";
import { fitImage } from "./zoomTransform";

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableScanProps {
	entry: Entry;
	searchText: string;
	viewport: Size;
}

/** Fills its parent, whose size is `viewport`. The buttons do what the gestures do, with one tap. */
export function ZoomableScan({ entry, searchText, viewport }: ZoomableScanProps): ReactElement {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const content = fitImage(entry, viewport);
	const { gesture, contentStyle, multiplyScale } = useZoom({ viewport, content });

	return (
		<>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="img"
					aria-label={entry.title}
					collapsable={false}
					style={styles.viewport}
				>
					<Animated.View testID="zoomed-scan" style={[styles.content, content, contentStyle]}>
						<ScanImage
							entry={entry}
							imagePath={entry.imagePath}
							boxes={findHighlightBoxes(entry.wordBoxes, searchText)}
							aspectRatio={entry.width / entry.height}
							style={styles.scan}
						/>
					</Animated.View>
				</View>
			</GestureDetector>
			<View style={[styles.buttons, { bottom: insets.bottom + SPACING.gutter }]}>
				<IconButton
					icon={ZoomOut}
					label={t("entry.zoomOut")}
					onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
				/>
				<IconButton
					icon={ZoomIn}
					label={t("entry.zoomIn")}
					onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
	content: { pointerEvents: "none" },
	scan: { borderRadius: 0 },
	buttons: { position: "absolute", right: SPACING.gutter, flexDirection: "row", gap: 8 },
});
