import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { DraftPhoto } from "@/components/drafts/DraftPhoto";
import { CAMERA_COLORS, RADII, SPACING } from "@/theme/tokens";
import type { CropMotion } from "../hooks/useCropMotion";
import { getRotationScale, mapToStage, type StageLayout } from "../stageGeometry";

const DIAMETER = 108;
const ZOOM = 3;
/** The lens moves to the other side when the finger comes this close to it. */
const FINGER_CLEARANCE = 48;

interface MagnifierProps {
	photoUri: string;
	layout: StageLayout;
	motion: CropMotion;
}

/** Shows the dragged corner, which the finger hides. It stays mounted, so that it opens at once. */
export function Magnifier({ photoUri, layout, motion }: MagnifierProps): ReactElement {
	const { corners, quarterTurns, draggedIndex } = motion;
	const width = layout.photoSize.width * ZOOM;
	const height = layout.photoSize.height * ZOOM;

	const lensStyle = useAnimatedStyle(() => {
		const finger = mapToStage(layout, quarterTurns.get(), corners.get()[draggedIndex.get() ?? 0]);
		const reach = SPACING.gutter + DIAMETER + FINGER_CLEARANCE;
		const isCovered = finger.x < Math.min(reach, layout.size.width / 2) && finger.y < reach;
		const farSide = layout.size.width - DIAMETER - 2 * SPACING.gutter;
		return {
			opacity: draggedIndex.get() === null ? 0 : 1,
			transform: [{ translateX: isCovered ? farSide : 0 }],
		};
	});

	const photoStyle = useAnimatedStyle(() => {
		const corner = corners.get()[draggedIndex.get() ?? 0];
		return {
			transform: [
				{ rotate: `${quarterTurns.get() * 90}deg` },
				{ scale: getRotationScale(layout, quarterTurns.get()) },
				{ translateX: (0.5 - corner.x) * width },
				{ translateY: (0.5 - corner.y) * height },
			],
		};
	});

	const photoFrame = { width, height, left: (DIAMETER - width) / 2, top: (DIAMETER - height) / 2 };
	return (
		<Animated.View aria-hidden testID="magnifier" style={[styles.lens, lensStyle]}>
			<Animated.View style={[styles.photo, photoFrame, photoStyle]}>
				<DraftPhoto uri={photoUri} />
			</Animated.View>
			<View style={[StyleSheet.absoluteFill, styles.rim]}>
				<Svg width={26} height={26}>
					<Path d="M13 0v26M0 13h26" stroke={CAMERA_COLORS.cropOutline} strokeWidth={2} />
				</Svg>
			</View>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	lens: {
		position: "absolute",
		top: 8,
		left: SPACING.gutter,
		width: DIAMETER,
		height: DIAMETER,
		overflow: "hidden",
		borderRadius: RADII.round,
		backgroundColor: CAMERA_COLORS.background,
		pointerEvents: "none",
	},
	photo: { position: "absolute" },
	rim: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		borderWidth: 3,
		borderColor: CAMERA_COLORS.foreground,
	},
});
