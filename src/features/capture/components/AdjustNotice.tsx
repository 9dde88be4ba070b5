import CircleAlert from "lucide-react-native/icons/circle-alert";
import Focus from "lucide-react-native/icons/focus";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { PhotoProblem } from "@/domain/enhancement/findPhotoProblem";
import { StorageFullError } from "@/domain/errors";

interface AdjustNoticeProps {
	saveError: Error | null;
	problem: PhotoProblem | null;
	onRetake: () => void;
}

/** A failed save matters more than a hint about the photo, so only one is shown. */
export function AdjustNotice({
	saveError,
	problem,
	onRetake,
}: AdjustNoticeProps): ReactElement | null {
	const { t } = useTranslation();
	if (saveError) {
		const isFull = saveError instanceof StorageFullError;
		return (
			<Notice
				icon={isFull ? HardDrive : CircleAlert}
				iconColor="danger"
				title={t(isFull ? "common.notEnoughSpace" : "capture.adjust.saveFailedTitle")}
				message={t(`capture.adjust.${isFull ? "storageFull" : "saveFailed"}Message`)}
			/>
		);
	}
	if (!problem) return null;
	return (
		<Notice
			icon={problem === "blur" ? Focus : Sun}
			iconColor="warning"
			title={t(`capture.adjust.problems.${problem}.title`)}
			message={t(`capture.adjust.problems.${problem}.message`)}
		>
			<Button label={t("capture.adjust.retake")} variant="link" onPress={onRetake} />
		</Notice>
	);
}
