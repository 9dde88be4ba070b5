import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
	selectionAsync,
} from "expo-haptics";
import type { HapticEffect, Haptics } from "../system";

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
	light: () => impactAsync(ImpactFeedbackStyle.Light),
	medium: () => impactAsync(ImpactFeedbackStyle.Medium),
	selection: selectionAsync,
	success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
	playEffect: (effect) => void PLAYER_BY_EFFECT[effect](),
};
