import {
	type CSSTransitionProperties,
	cubicBezier,
	Easing,
	useReducedMotion,
	type WithTimingConfig,
} from "react-native-reanimated";

const DURATION_MS = 350;
const CURVE = [0.2, 0.8, 0.2, 1] as const;

/** Reanimated skips timings by itself under Reduce Motion. */
export const STANDARD_TIMING: WithTimingConfig = {
	duration: DURATION_MS,
	easing: Easing.bezier(...CURVE),
};

export const PRESSED_SCALE = 0.97;

/** A style that animates changes of `property`. Transitions ignore Reduce Motion unless told. */
export function useTransitionStyle(
	property: CSSTransitionProperties["transitionProperty"],
): CSSTransitionProperties {
	const isMotionReduced = useReducedMotion();
	return {
		transitionProperty: property,
		transitionDuration: isMotionReduced ? 0 : DURATION_MS,
		transitionTimingFunction: cubicBezier(...CURVE),
	};
}
