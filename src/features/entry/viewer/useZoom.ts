import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from "react-native-reanimated";
import { STANDARD_TIMING } from "@/theme/motion";
import {
	clampOffset,
	getMaxOffset,
	MIN_SCALE,
	type Offset,
	type ZoomLayout,
	type ZoomTransform,
	zoomAtPoint,
} from "./zoomTransform";

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface Zoom {
	/** For the viewport, which is not transformed. */
	gesture: ComposedGesture;
	contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
	/** Zooms about the viewport's centre. */
	multiplyScale(factor: number): void;
}

export function useZoom(layout: ZoomLayout): Zoom {
	const scale = useSharedValue(MIN_SCALE);
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);

	function getTransform(): ZoomTransform {
		"worklet";
		return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
	}

	function setTransform(transform: ZoomTransform): void {
		"worklet";
		scale.set(transform.scale);
		offsetX.set(transform.x);
		offsetY.set(transform.y);
	}

	function animateZoom(targetScale: number, focus: Offset): void {
		"worklet";
		const target = zoomAtPoint(getTransform(), targetScale, focus, layout);
		scale.set(withTiming(target.scale, STANDARD_TIMING));
		offsetX.set(withTiming(target.x, STANDARD_TIMING));
		offsetY.set(withTiming(target.y, STANDARD_TIMING));
	}

	function getOffsetFromCenter(x: number, y: number): Offset {
		"worklet";
		return { x: x - layout.viewport.width / 2, y: y - layout.viewport.height / 2 };
	}

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		"worklet";
		const focus = getOffsetFromCenter(focalX, focalY);
		setTransform(zoomAtPoint(getTransform(), scale.get() * scaleChange, focus, layout));
	});

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			"worklet";
			const moved = { scale: scale.get(), x: offsetX.get() + changeX, y: offsetY.get() + changeY };
			setTransform(clampOffset(moved, layout));
		})
		.onEnd(({ velocityX, velocityY }) => {
			"worklet";
			const max = getMaxOffset(scale.get(), layout);
			offsetX.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
			offsetY.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
		});

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(DOUBLE_TAP_MAX_DISTANCE)
		.onEnd(({ x, y }) => {
			"worklet";
			animateZoom(
				scale.get() > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE,
				getOffsetFromCenter(x, y),
			);
		});

	const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
		transform: [
			{ translateX: offsetX.get() },
			{ translateY: offsetY.get() },
			{ scale: scale.get() },
		],
	}));

	return {
		gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
		contentStyle,
		multiplyScale: (factor) => animateZoom(scale.get() * factor, { x: 0, y: 0 }),
	};
}
