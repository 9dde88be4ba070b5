import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Crop } from "@/domain/adjustments";
import { moveCorner } from "@/domain/geometry/cropCorners";
import type { Point, Quad } from "@/domain/geometry/quad";
import { useAdapters } from "@/stores/appContext";
import { CAMERA_COLORS, RADII, THEMES } from "@/theme/tokens";
import type { CropMotion } from "../hooks/useCropMotion";
import { mapToStage, rotateVector, type StageLayout, translateCorner } from "../stageGeometry";

const TARGET_SIZE = 52;
const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

/** A screen reader's action moves a corner by 2% of the photo. */
const STEP_BY_DIRECTION = {
	left: { x: -0.02, y: 0 },
	right: { x: 0.02, y: 0 },
	up: { x: 0, y: -0.02 },
	down: { x: 0, y: 0.02 },
} satisfies Record<string, Point>;
type Direction = keyof typeof STEP_BY_DIRECTION;
const DIRECTIONS = Object.keys(STEP_BY_DIRECTION) as Direction[];

interface CornerHandleProps {
	index: number;
	crop: Crop;
	layout: StageLayout;
	motion: CropMotion;
	onChange: (corners: Quad) => void;
}

export function CornerHandle({
	index,
	crop,
	layout,
	motion,
	onChange,
}: CornerHandleProps): ReactElement {
	const { t } = useTranslation();
	const { playEffect } = useAdapters().haptics;
	const { corners, quarterTurns, draggedIndex, jumpToCorners } = motion;
	const drag = useSharedValue({ start: crop.corners[index], corners: crop.corners });
	const corner = crop.corners[index];
	const offsetFromCenter = rotateVector(
		{ x: corner.x - 0.5, y: corner.y - 0.5 },
		crop.quarterTurns,
	);

	const panGesture = Gesture.Pan()
		.minDistance(0)
		.onBegin(() => {
			"worklet";
			if (draggedIndex.get() !== null) return;
			draggedIndex.set(index);
			drag.set({ start: corners.get()[index], corners: corners.get() });
			jumpToCorners(corners.get());
			scheduleOnRN(playEffect, "selection");
		})
		.onUpdate(({ translationX: x, translationY: y }) => {
			"worklet";
			if (draggedIndex.get() !== index) return;
			const { start, corners: lastCorners } = drag.get();
			const target = translateCorner(layout, quarterTurns.get(), start, { x, y });
			const movedCorners = moveCorner(lastCorners, index, target);
			drag.set({ start, corners: movedCorners });
			jumpToCorners(movedCorners);
		})
		.onFinalize(() => {
			"worklet";
			if (draggedIndex.get() !== index) return;
			draggedIndex.set(null);
			scheduleOnRN(onChange, drag.get().corners);
		});

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		const direction = DIRECTIONS.find((name) => name === nativeEvent.actionName);
		if (!direction) return;
		const step = rotateVector(STEP_BY_DIRECTION[direction], -crop.quarterTurns);
		onChange(moveCorner(crop.corners, index, { x: corner.x + step.x, y: corner.y + step.y }));
	}

	const positionStyle = useAnimatedStyle(() => {
		const { x, y } = mapToStage(layout, quarterTurns.get(), corners.get()[index]);
		return {
			transform: [{ translateX: x }, { translateY: y }],
			backgroundColor: draggedIndex.get() === index ? CAMERA_COLORS.handleHalo : "transparent",
		};
	});

	return (
		<GestureDetector gesture={panGesture}>
			<Animated.View
				accessible
				role="button"
				aria-label={t("capture.adjust.cornerPosition", {
					corner: t(`capture.adjust.corners.${CORNER_NAMES[(index + crop.quarterTurns) % 4]}`),
					x: Math.round(50 + 100 * offsetFromCenter.x),
					y: Math.round(50 + 100 * offsetFromCenter.y),
				})}
				accessibilityActions={DIRECTIONS.map((name) => ({
					name,
					label: t(`capture.adjust.move.${name}`),
				}))}
				onAccessibilityAction={handleAccessibilityAction}
				style={[styles.target, positionStyle]}
			>
				<View style={styles.knob} />
			</Animated.View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	target: {
		position: "absolute",
		left: -TARGET_SIZE / 2,
		top: -TARGET_SIZE / 2,
		width: TARGET_SIZE,
		height: TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
	},
	knob: {
		width: 25,
		height: 25,
		borderRadius: RADII.round,
		borderWidth: 3.5,
		borderColor: THEMES.dark.colors.accent,
		backgroundColor: CAMERA_COLORS.foreground,
		boxShadow: THEMES.dark.shadows.control,
	},
});
