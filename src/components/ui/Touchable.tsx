import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import type { HapticEffect } from "@/platform/system";
import { useAdapters } from "@/stores/appContext";
import { PRESSED_SCALE, useTransitionStyle } from "@/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY = 0.8;

export interface TouchableProps
	extends Omit<PressableProps, "style" | "children" | "onPress" | "onLongPress"> {
	children: ReactNode;
	style?: StyleProp<ViewStyle>;
	haptic?: HapticEffect;
	onPress: () => void;
	onLongPress?: () => void;
}

/** The base of every control: a role, press feedback and a haptic. */
export function Touchable({
	role = "button",
	haptic = "light",
	style,
	onPress,
	onLongPress,
	...props
}: TouchableProps): ReactElement {
	const { haptics } = useAdapters();
	const [isPressed, setIsPressed] = useState(false);
	const transitionStyle = useTransitionStyle("transform");

	function handlePress(): void {
		haptics.playEffect(haptic);
		onPress();
	}

	function handleLongPress(): void {
		haptics.playEffect("medium");
		onLongPress?.();
	}

	return (
		<AnimatedPressable
			{...props}
			role={role}
			onPress={handlePress}
			onLongPress={onLongPress && handleLongPress}
			onPressIn={() => setIsPressed(true)}
			onPressOut={() => setIsPressed(false)}
			style={[
				style,
				transitionStyle,
				{ transform: [{ scale: isPressed ? PRESSED_SCALE : 1 }] },
				isPressed && { opacity: PRESSED_OPACITY },
				props.disabled && { opacity: DISABLED_OPACITY },
			]}
		/>
	);
}
