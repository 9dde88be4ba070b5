import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { RestoreMode, RestoreResult } from "@/services/backup/restoreContents";
import type { OpenBackup } from "@/services/backup/restoreService";
import { useAdapters, useArchiveView, useServices, useSettings } from "@/stores/appContext";
import { type TaskControls, useTask } from "./useTask";

interface RestoreControls {
	opening: TaskControls<string, OpenBackup>;
	restoring: TaskControls<{ backup: OpenBackup; mode: RestoreMode }, RestoreResult>;
	pickFile(): void;
}

/** Opens the file picker on mount. Calls `onClose` when the user cancels it or a task. */
export function useRestore(onClose: () => void): RestoreControls {
	const { documentPicker, haptics } = useAdapters();
	const { restore } = useServices();
	const showGrid = useArchiveView((view) => view.showGrid);
	const recordBackup = useSettings((settings) => settings.recordBackup);

	const opening: RestoreControls["opening"] = useTask({
		runTask: (uri, options) => restore.openBackup(uri, options),
		onCancelled: onClose,
	});
	const restoring: RestoreControls["restoring"] = useTask({
		async runTask({ backup, mode }, options) {
			const result = await backup.restore(mode, options);
			recordBackup(backup.preview.createdAt);
			return result;
		},
		onSuccess() {
			// The filter and the selection may refer to records that no longer exist.
			showGrid();
			haptics.playEffect("success");
		},
		onCancelled: onClose,
	});
	const picking = useMutation({
		mutationFn: () => documentPicker.pickDocument(),
		onSuccess(uri) {
			if (uri === null) return onClose();
			restoring.resetTask();
			opening.startTask(uri);
		},
		onError: onClose,
	});

	const pickFirstFile = useEffectEvent(() => picking.mutate());
	useEffect(() => pickFirstFile(), []);

	const openBackup = opening.result;
	useEffect(() => () => void openBackup?.close(), [openBackup]);

	return { opening, restoring, pickFile: () => picking.mutate() };
}
