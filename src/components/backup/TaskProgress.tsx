import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { Spinner } from "../ui/Spinner";
import type { TaskControls } from "./useTask";

interface TaskProgressProps {
	task: Pick<TaskControls<unknown, unknown>, "progress" | "isCancelling" | "cancelTask">;
	/** Shown until the task reports progress. */
	initialLabel: string;
}

export function TaskProgress({ task, initialLabel }: TaskProgressProps): ReactElement {
	const { t } = useTranslation();
	const { progress, isCancelling, cancelTask } = task;
	// A phone that locks suspends the app, and with it the task.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	return (
		<>
			{progress ? (
				<Card>
					<ProgressBar
						label={
							progress.completedCount < progress.totalCount
								? t("backup.progress", { ...progress })
								: t("backup.finishing")
						}
						fraction={progress.completedCount / progress.totalCount}
					/>
				</Card>
			) : (
				<Notice leading={<Spinner />} title={initialLabel} />
			)}
			<Button
				variant="secondary"
				label={t(isCancelling ? "backup.cancelling" : "common.cancel")}
				isBusy={isCancelling}
				onPress={cancelTask}
			/>
		</>
	);
}
