import type { ViewProps } from "react-native";

/**
 * Hides a view from VoiceOver and TalkBack while a sheet or dialog covers it. `aria-modal` on the
 * covering view does not: React Native's `View` passes it to neither platform.
 */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
	return {
		accessibilityElementsHidden: isCovered,
		importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
		// A flattened view receives no touch and no accessibility escape.
		collapsable: false,
	};
}
