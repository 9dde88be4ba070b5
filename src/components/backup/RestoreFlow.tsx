import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackupError } from "@/domain/backup/backupError";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { FailureNotice } from "./notices";
import { RestorePreview } from "./RestorePreview";
import { RestoreSummary } from "./RestoreSummary";
import { TaskProgress } from "./TaskProgress";
import { useRestore } from "./useRestore";

/** Opens the file picker when it mounts, then runs the whole restore in a sheet. */
export function RestoreFlow({ onClose }: { onClose: () => void }): ReactElement | null {
	const { t } = useTranslation();
	const { opening, restoring, pickFile } = useRestore(onClose);
	const backup = opening.result;
	const error = opening.error ?? restoring.error;

	if (opening.isRunning || restoring.isRunning) {
		return (
			<Sheet
				title={t(backup ? "backup.restore.runningTitle" : "backup.restore.checkingTitle")}
				subtitle={t("backup.keepOpen")}
				isDismissible={false}
				onClose={onClose}
			>
				<TaskProgress
					task={backup ? restoring : opening}
					initialLabel={t(backup ? "backup.preparing" : "backup.restore.checking")}
				/>
			</Sheet>
		);
	}
	if (error) {
		const isFileUsable = backup && !(error instanceof BackupError);
		return (
			<Sheet
				title={t("backup.restore.failedTitle")}
				subtitle={t("backup.archiveUnchanged")}
				onClose={onClose}
			>
				<FailureNotice error={error} />
				<Button
					label={t(isFileUsable ? "common.tryAgain" : "backup.restore.chooseAnotherFile")}
					onPress={isFileUsable ? restoring.resetTask : pickFile}
				/>
			</Sheet>
		);
	}
	if (restoring.result) {
		return (
			<Sheet title={t("backup.restore.doneTitle")} onClose={onClose}>
				<RestoreSummary result={restoring.result} onClose={onClose} />
			</Sheet>
		);
	}
	if (!backup) return null;
	return (
		<Sheet title={t("backup.restore.previewTitle")} onClose={onClose}>
			<RestorePreview
				preview={backup.preview}
				onSelectMode={(mode) => restoring.startTask({ backup, mode })}
			/>
		</Sheet>
	);
}
