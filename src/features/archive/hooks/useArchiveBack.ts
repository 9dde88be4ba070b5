import { useIsFocused } from "@react-navigation/native";
import { useHardwareBack } from "@/components/ui/useHardwareBack";

/** Handles Android's Back only while Archive is in front: it stays mounted under other screens. */
export function useArchiveBack(isEnabled: boolean, onBack: () => void): void {
	useHardwareBack(useIsFocused() && isEnabled, onBack);
}
