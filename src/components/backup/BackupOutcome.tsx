import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BackupFile } from "@/services/backup/backupService";
import { ActionStack } from "../ui/ActionStack";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { formatByteCount } from "./formatByteCount";
import { MissingImagesNotice } from "./notices";

interface BackupOutcomeProps {
	file: BackupFile;
	isShared: boolean;
	isSharing: boolean;
	onShare: () => void;
	onClose: () => void;
}

export function BackupOutcome({
	file,
	isShared,
	isSharing,
	onShare,
	onClose,
}: BackupOutcomeProps): ReactElement {
	const { t } = useTranslation();
	const scanCount = t("common.scanCount", { count: file.entryIds.length });
	return (
		<>
			<Notice
				icon={isShared ? CircleCheck : Archive}
				iconColor={isShared ? "success" : "textPrimary"}
				title={`${scanCount} · ${formatByteCount(t, file.byteCount)}`}
				message={file.fileName}
			/>
			<MissingImagesNotice
				entryCount={file.missingImageCount}
				message={t("backup.create.missingImagesMessage")}
			/>
			<ActionStack>
				{isShared && <Button label={t("common.done")} onPress={onClose} />}
				<Button
					variant={isShared ? "secondary" : "primary"}
					icon={Share}
					label={t(isShared ? "backup.create.shareAgain" : "backup.create.share")}
					isBusy={isSharing}
					onPress={onShare}
				/>
			</ActionStack>
		</>
	);
}
