import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { DraftPhoto } from "@/components/drafts/DraftPhoto";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { ENHANCE_MODES, type EnhanceMode } from "@/domain/models";
import type { BoardPreview } from "@/imaging/previewBoard";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII } from "@/theme/tokens";

/** On a short screen the tiles give way to the photo. */
const TILE_HEIGHT_FRACTION = 0.095;
const RING_WIDTH = 2.5;

/** A board of about the tile's shape fills it. Any other is shown whole. */
function getContentFit({ aspectRatio }: BoardPreview): "cover" | "contain" {
	return aspectRatio > 1.2 && aspectRatio < 1.7 ? "cover" : "contain";
}

interface EnhanceModePickerProps {
	selectedMode: EnhanceMode;
	/** Undefined until the first previews are drawn. */
	preview: BoardPreview | undefined;
	onSelect: (mode: EnhanceMode) => void;
}

export function EnhanceModePicker({
	selectedMode,
	preview,
	onSelect,
}: EnhanceModePickerProps): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const height = useWindowDimensions().height * TILE_HEIGHT_FRACTION;
	return (
		<View role="radiogroup" aria-label={t("capture.adjust.enhanceMode")} style={styles.modes}>
			{ENHANCE_MODES.map((mode) => (
				<Touchable
					key={mode}
					role="radio"
					aria-label={t(`common.enhanceModes.${mode}`)}
					aria-checked={mode === selectedMode}
					haptic="selection"
					onPress={() => onSelect(mode)}
					style={styles.mode}
				>
					<View style={[styles.ring, mode === selectedMode && styles.selectedRing]}>
						<View style={[styles.tile, { height }]}>
							{preview && (
								<DraftPhoto uri={preview.uriByMode[mode]} contentFit={getContentFit(preview)} />
							)}
						</View>
					</View>
					<Text
						variant="cameraLabel"
						color={mode === selectedMode ? "textPrimary" : "textSecondary"}
						numberOfLines={1}
						adjustsFontSizeToFit
						style={styles.label}
					>
						{t(`common.enhanceModes.${mode}`)}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	modes: { flexDirection: "row", gap: 2, marginHorizontal: -2 * RING_WIDTH },
	mode: { flex: 1, gap: 4 },
	ring: {
		padding: RING_WIDTH,
		borderRadius: RADII.card,
		borderWidth: RING_WIDTH,
		borderColor: "transparent",
	},
	selectedRing: { borderColor: colors.accent },
	tile: {
		overflow: "hidden",
		borderRadius: RADII.card - 2 * RING_WIDTH,
		backgroundColor: colors.surface,
	},
	label: { textAlign: "center" },
}));
