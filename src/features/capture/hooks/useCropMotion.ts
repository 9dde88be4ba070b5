import { useEffect } from "react";
import {
	type DerivedValue,
	type SharedValue,
	useDerivedValue,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import type { Crop } from "@/domain/adjustments";
import { mapCorners } from "@/domain/geometry/cropCorners";
import type { Quad } from "@/domain/geometry/quad";
import { STANDARD_TIMING } from "@/theme/motion";

/** The crop as it is drawn on the UI thread, where it moves ahead of React's state. */
export interface CropMotion {
	corners: DerivedValue<Quad>;
	quarterTurns: SharedValue<number>;
	/** The corner under the user's finger. */
	draggedIndex: SharedValue<number | null>;
	/** A worklet that shows `corners` at once, ending any glide. */
	jumpToCorners: (corners: Quad) => void;
}

/** Glides to each new `crop`, unless the user is dragging a corner. */
export function useCropMotion(crop: Crop): CropMotion {
	const quarterTurns = useSharedValue(crop.quarterTurns);
	const draggedIndex = useSharedValue<number | null>(null);
	const glide = useSharedValue({ from: crop.corners, to: crop.corners });
	const progress = useSharedValue(1);
	const corners = useDerivedValue(() => {
		const { from, to } = glide.get();
		const remainder = 1 - progress.get();
		return mapCorners(to, ({ x, y }, index) => ({
			x: x + (from[index].x - x) * remainder,
			y: y + (from[index].y - y) * remainder,
		}));
	});

	useEffect(() => {
		if (draggedIndex.get() !== null) return;
		glide.set({ from: corners.get(), to: crop.corners });
		progress.set(0);
		progress.set(withTiming(1, STANDARD_TIMING));
	}, [crop.corners, corners, draggedIndex, glide, progress]);

	useEffect(() => {
		quarterTurns.set(withTiming(crop.quarterTurns, STANDARD_TIMING));
	}, [crop.quarterTurns, quarterTurns]);

	const jumpToCorners = (target: Quad): void => {
		"worklet";
		glide.set({ from: target, to: target });
	};

	return { corners, quarterTurns, draggedIndex, jumpToCorners };
}
