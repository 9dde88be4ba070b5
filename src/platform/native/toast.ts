import { AccessibilityInfo, Platform } from "react-native";
import SimpleToast from "react-native-simple-toast";
import type { Toast } from "../system";

export const toast: Toast = {
	showMessage(message) {
		SimpleToast.show(message, SimpleToast.LONG);
		// Android announces its system toast; on iOS the toast is a plain view.
		if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
	},
};
