import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackupError } from "@/domain/backup/backupError";
import type { BackupFile } from "@/services/backup/backupService";
import { useServices, useSettings } from "@/stores/appContext";
import { Button } from "../ui/Button";
import { useConfirmation } from "../ui/OverlayProvider";
import { Sheet } from "../ui/Sheet";
import { BackupOutcome } from "./BackupOutcome";
import { FailureNotice } from "./notices";
import { TaskProgress } from "./TaskProgress";
import { useTask } from "./useTask";

/** Starts a backup when it mounts, and opens the share sheet when the file is written. */
export function BackupFlow({ onClose }: { onClose: () => void }): ReactElement {
	const { t } = useTranslation();
	const { backup } = useServices();
	const recordBackup = useSettings((settings) => settings.recordBackup);
	const requestConfirmation = useConfirmation();
	const [isShared, setIsShared] = useState(false);

	/** Resolves to whether `file` was saved. Android often cannot tell, so the user is asked. */
	async function saveBackup(file: BackupFile): Promise<boolean> {
		const outcome = await backup.shareBackup(file);
		if (outcome !== "unknown") return outcome === "shared";
		const isSaved = await requestConfirmation({
			title: t("backup.create.confirmSavedTitle"),
			message: t("backup.create.confirmSavedMessage"),
			confirmLabel: t("backup.create.confirmSaved"),
			cancelLabel: t("backup.create.notSavedYet"),
		});
		if (isSaved) await backup.markBackedUp(file);
		return isSaved;
	}

	const sharing = useMutation({
		mutationFn: saveBackup,
		onSuccess(isSaved, { createdAt }) {
			if (!isSaved) return;
			recordBackup(createdAt);
			setIsShared(true);
		},
	});
	const creation = useTask<void, BackupFile>({
		runTask: (_input, options) => backup.createBackup(options),
		onSuccess: (file) => sharing.mutate(file),
		onCancelled: onClose,
	});
	const startBackup = useEffectEvent(() => creation.startTask());
	useEffect(() => startBackup(), []);

	const { result: file, error } = creation;
	if (error) {
		return (
			<Sheet
				title={t("backup.create.failedTitle")}
				subtitle={t("backup.archiveUnchanged")}
				onClose={onClose}
			>
				<FailureNotice error={error} />
				{!(error instanceof BackupError) && (
					<Button label={t("common.tryAgain")} onPress={() => creation.startTask()} />
				)}
			</Sheet>
		);
	}
	if (file) {
		const stage = isShared ? "shared" : "unshared";
		return (
			<Sheet
				title={t(`backup.create.${stage}Title`)}
				subtitle={t(`backup.create.${stage}Subtitle`)}
				onClose={onClose}
			>
				<BackupOutcome
					file={file}
					isShared={isShared}
					isSharing={sharing.isPending}
					onShare={() => sharing.mutate(file)}
					onClose={onClose}
				/>
			</Sheet>
		);
	}
	return (
		<Sheet
			title={t("backup.create.runningTitle")}
			subtitle={t("backup.keepOpen")}
			isDismissible={false}
			onClose={onClose}
		>
			<TaskProgress task={creation} initialLabel={t("backup.preparing")} />
		</Sheet>
	);
}
