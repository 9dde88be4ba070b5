import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import FileX from "lucide-react-native/icons/file-x";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageOff from "lucide-react-native/icons/image-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackupError } from "@/domain/backup/backupError";
import { StorageFullError } from "@/domain/errors";
import { Notice } from "../ui/Notice";

export function FailureNotice({ error }: { error: Error }): ReactElement {
	const { t } = useTranslation();
	if (error instanceof BackupError) {
		const needsUpdate = error.code === "newerFormat";
		return (
			<Notice
				icon={needsUpdate ? CircleArrowUp : FileX}
				iconColor={needsUpdate ? "accentText" : "danger"}
				title={t(`backup.errors.${error.code}.title`)}
				message={t(`backup.errors.${error.code}.message`)}
			/>
		);
	}
	const isStorageFull = error instanceof StorageFullError;
	return (
		<Notice
			icon={isStorageFull ? HardDrive : TriangleAlert}
			iconColor="danger"
			title={t(isStorageFull ? "common.notEnoughSpace" : "backup.failedTitle")}
			message={t(isStorageFull ? "backup.noSpaceMessage" : "backup.failedMessage")}
		/>
	);
}

interface MissingImagesNoticeProps {
	entryCount: number;
	message: string;
}

export function MissingImagesNotice({
	entryCount,
	message,
}: MissingImagesNoticeProps): ReactElement | null {
	const { t } = useTranslation();
	if (entryCount === 0) return null;
	return (
		<Notice
			icon={ImageOff}
			iconColor="warning"
			title={t("backup.missingImages", { count: entryCount })}
			message={message}
		/>
	);
}
