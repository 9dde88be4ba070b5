import CircleCheck from "lucide-react-native/icons/circle-check";
import CropIcon from "lucide-react-native/icons/crop";
import Maximize from "lucide-react-native/icons/maximize";
import Move from "lucide-react-native/icons/move";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { DetectionStatus } from "../hooks/useDraftEditor";

interface CropToolbarProps {
	status: DetectionStatus;
	isWholePhoto: boolean;
	onToggleWholePhoto: () => void;
}

/** Sits below the photo, where it cannot cover a handle. */
export function CropToolbar({
	status,
	isWholePhoto,
	onToggleWholePhoto,
}: CropToolbarProps): ReactElement {
	const { t } = useTranslation();
	const message = t(`capture.adjust.status.${status}`);
	useAnnouncement(message);
	return (
		<View style={styles.toolbar}>
			{status === "detecting" && <Spinner />}
			{status === "found" && <Icon icon={CircleCheck} size={18} color="success" />}
			{status === "notFound" && <Icon icon={Move} size={18} color="warning" />}
			<Text variant="small" color="textSecondary" style={styles.message}>
				{message}
			</Text>
			<Button
				label={t(isWholePhoto ? "capture.adjust.boardOnly" : "capture.adjust.wholePhoto")}
				variant="pill"
				icon={isWholePhoto ? CropIcon : Maximize}
				onPress={onToggleWholePhoto}
				style={styles.toggle}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 4 },
	message: { flex: 1 },
	toggle: { maxWidth: "55%" },
});
