import { useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScanImage } from "@/components/entries/ScanImage";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Touchable } from "@/components/ui/Touchable";
import type { Entry } from "@/domain/models";
import { findHighlightBoxes } from "@/domain/search/findHighlightBoxes";
import { ColorSchemeContext } from "@/theme/themeContext";
import { RADII, SIZES, SPACING, THEMES } from "@/theme/tokens";

/** A tall scan must leave the title and the start of the text in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;
const MAX_ASPECT_RATIO = 2.4;

interface EntryImageProps {
	entry: Entry;
	searchText: string;
	isRotating: boolean;
}

export function EntryImage({ entry, searchText, isRotating }: EntryImageProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isMissing, setIsMissing] = useState(false);
	const window = useWindowDimensions();
	const frameWidth = Math.min(window.width, SIZES.contentMaxWidth) - 2 * SPACING.gutter;
	const minAspectRatio = frameWidth / (window.height * MAX_WINDOW_HEIGHT_FRACTION);

	if (isMissing) {
		return (
			<Card>
				<EmptyState
					icon={ImageOff}
					title={t("common.imageMissing")}
					message={t("entry.imageMissingMessage")}
				/>
			</Card>
		);
	}
	return (
		<Touchable
			aria-label={t("entry.viewFullScreen")}
			aria-busy={isRotating}
			onPress={() => navigation.navigate("ImageViewer", { entryId: entry.id, searchText })}
		>
			<ScanImage
				entry={entry}
				imagePath={entry.imagePath}
				onError={() => setIsMissing(true)}
				boxes={findHighlightBoxes(entry.wordBoxes, searchText)}
				aspectRatio={Math.max(
					minAspectRatio,
					Math.min(entry.width / entry.height, MAX_ASPECT_RATIO),
				)}
			/>
			<ColorSchemeContext value="light">
				<View style={styles.badge}>
					{isRotating ? <Spinner color="accentText" /> : <Icon icon={Maximize2} size={16} />}
				</View>
			</ColorSchemeContext>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	badge: {
		position: "absolute",
		right: 10,
		bottom: 10,
		width: SIZES.chip,
		height: SIZES.chip,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: THEMES.light.colors.border,
		backgroundColor: THEMES.light.colors.surface,
	},
});
