import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ExportFormat } from "@/domain/export/exportFormats";
import { useAdapters, useServices } from "@/stores/appContext";
import { createDocumentLabels } from "./createDocumentLabels";

export interface ExportTask {
	format: ExportFormat;
	entryIds: readonly string[];
	/** Set when the selection is exported in several parts. Counts from 1. */
	partNumber?: number;
}

type ExportState =
	| { status: "idle" }
	| { status: "running"; task: ExportTask; completedCount: number }
	| { status: "failed"; task: ExportTask; error: Error };

interface ExportControls {
	state: ExportState;
	startExport(task: ExportTask): void;
	/** Stops a running export or dismisses a failure. */
	resetExport(): void;
}

/** Runs one export at a time, and stops it when the component unmounts. */
export function useExport(onShared: (task: ExportTask) => void): ExportControls {
	const { t } = useTranslation();
	const services = useServices();
	const { toast } = useAdapters();
	const [completedCount, setCompletedCount] = useState(0);
	const controllerRef = useRef<AbortController>(null);

	const mutation = useMutation({
		mutationFn: ({ format, entryIds, partNumber, signal }: ExportTask & { signal: AbortSignal }) =>
			services.exports.shareEntries({
				format,
				entryIds,
				labels: createDocumentLabels(t, partNumber),
				signal,
				onProgress: (progress) => setCompletedCount(progress.completedCount),
			}),
		onSuccess(result, task) {
			if (result.status === "cancelled" || task.signal.aborted) return;
			if (result.missingImageCount > 0) {
				toast.showMessage(t("exporting.missingImages", { count: result.missingImageCount }));
			}
			onShared(task);
		},
		meta: { showsOwnError: true },
	});

	useEffect(() => () => controllerRef.current?.abort(), []);

	function getState(): ExportState {
		if (mutation.isPending) return { status: "running", task: mutation.variables, completedCount };
		if (mutation.isError)
			return { status: "failed", task: mutation.variables, error: mutation.error };
		return { status: "idle" };
	}

	return {
		state: getState(),
		startExport(task) {
			controllerRef.current?.abort();
			controllerRef.current = new AbortController();
			setCompletedCount(0);
			mutation.mutate({ ...task, signal: controllerRef.current.signal });
		},
		resetExport() {
			controllerRef.current?.abort();
			mutation.reset();
		},
	};
}
