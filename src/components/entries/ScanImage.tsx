import { Image, type ImageProps } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	type DimensionValue,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle,
} from "react-native";
import type { Box, Entry } from "@/domain/models";
import { useAdapters } from "@/stores/appContext";
import { ColorSchemeContext, createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { BOARD_COLORS, RADII } from "@/theme/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export const THUMBNAIL_ASPECT_RATIO = 4 / 3;

interface ScanImageProps {
	entry: Pick<Entry, "id" | "thumbPath" | "width" | "height">;
	/** The full image. The thumbnail shows until it has loaded. */
	imagePath?: string;
	/** Words to highlight. */
	boxes?: readonly Box[];
	/** Of the frame. The whole board always fits inside it. */
	aspectRatio?: number;
	style?: StyleProp<ViewStyle>;
	/** Called when the file cannot be loaded. */
	onError?: () => void;
}

function formatPercent(fraction: number): DimensionValue {
	return `${fraction * 100}%`;
}

/** A scan on a white card. It is decorative: the control around it carries the label. */
export function ScanImage({
	entry,
	imagePath,
	boxes = [],
	aspectRatio = THUMBNAIL_ASPECT_RATIO,
	style,
	onError,
}: ScanImageProps): ReactElement {
	const { documentFiles } = useAdapters();
	const styles = useThemedStyles(themedStyles);
	const path = imagePath ?? entry.thumbPath;
	// Holds the path rather than a flag, because a recycled cell gets another entry.
	const [failedPath, setFailedPath] = useState<string | null>(null);
	const relativeWidth = entry.width / entry.height / aspectRatio;
	const imageSize = {
		width: formatPercent(Math.min(1, relativeWidth)),
		height: formatPercent(Math.min(1, 1 / relativeWidth)),
	};
	const sharedImageProps: ImageProps = {
		contentFit: "fill",
		// The default disk cache would keep a copy of a deleted scan.
		cachePolicy: "memory",
		recyclingKey: entry.id,
		accessibilityLabel: "",
		style: StyleSheet.absoluteFill,
	};

	function handleError(): void {
		setFailedPath(path);
		onError?.();
	}

	return (
		<View style={[styles.frame, { aspectRatio }, style]}>
			{failedPath === path ? (
				<MissingImage />
			) : (
				<View style={imageSize}>
					{/* Not a `placeholder`: expo-image caches that on disk whatever `cachePolicy` is. */}
					{imagePath && (
						<Image {...sharedImageProps} source={{ uri: documentFiles.getUri(entry.thumbPath) }} />
					)}
					<Image
						{...sharedImageProps}
						source={{ uri: documentFiles.getUri(path) }}
						// The full image can be zoomed, so it must not be decoded at the view's size.
						allowDownscaling={!imagePath}
						onError={handleError}
					/>
					{boxes.map((box) => (
						<View
							key={`${box.x},${box.y},${box.width}`}
							testID="image-highlight"
							style={[
								styles.highlight,
								{
									left: formatPercent(box.x),
									top: formatPercent(box.y),
									width: formatPercent(box.width),
									height: formatPercent(box.height),
								},
							]}
						/>
					))}
				</View>
			)}
		</View>
	);
}

function MissingImage(): ReactElement {
	const { t } = useTranslation();
	return (
		<ColorSchemeContext value="light">
			<Icon icon={ImageOff} color="textSecondary" />
			<Text variant="caption" color="textSecondary" numberOfLines={1}>
				{t("common.imageMissing")}
			</Text>
		</ColorSchemeContext>
	);
}

const themedStyles = createThemedStyles(({ shadows }) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		overflow: "hidden",
		borderRadius: RADII.card,
		backgroundColor: BOARD_COLORS.surface,
		boxShadow: shadows.card,
	},
	highlight: {
		position: "absolute",
		borderRadius: 2,
		mixBlendMode: "multiply",
		backgroundColor: BOARD_COLORS.highlight,
		boxShadow: `0px 0px 0px 3px ${BOARD_COLORS.highlight}`,
	},
}));
