import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	type ExportFormat,
	exceedsLimit,
	type LimitedFormat,
	splitIntoParts,
} from "@/domain/export/exportFormats";
import { Sheet } from "../ui/Sheet";
import { ExportFailure } from "./ExportFailure";
import { ExportProgress } from "./ExportProgress";
import { FormatList } from "./FormatList";
import { PartList } from "./PartList";
import { type ExportTask, useExport } from "./useExport";

interface ExportSheetProps {
	/** In the order of the output. */
	entryIds: readonly string[];
	/** Called when the user dismisses the sheet, or has shared every entry. */
	onClose: () => void;
}

/** An export that is too large for one share. */
interface SplitExport {
	format: LimitedFormat;
	sharedPartNumbers: ReadonlySet<number>;
}

export function ExportSheet({ entryIds, onClose }: ExportSheetProps): ReactElement {
	const { t } = useTranslation();
	const entryCount = entryIds.length;
	const [splitExport, setSplitExport] = useState<SplitExport | null>(null);

	function handleShared({ partNumber }: ExportTask): void {
		if (!splitExport || !partNumber) {
			onClose();
			return;
		}
		const sharedPartNumbers = new Set(splitExport.sharedPartNumbers).add(partNumber);
		if (sharedPartNumbers.size === splitIntoParts(splitExport.format, entryCount).length) onClose();
		else setSplitExport({ ...splitExport, sharedPartNumbers });
	}

	const { state, startExport, resetExport } = useExport(handleShared);

	function selectFormat(format: ExportFormat): void {
		if (exceedsLimit(format, entryCount)) setSplitExport({ format, sharedPartNumbers: new Set() });
		else startExport({ format, entryIds });
	}

	function showFormats(): void {
		resetExport();
		setSplitExport(null);
	}

	function renderContent(): ReactElement {
		if (state.status === "running") {
			const { task, completedCount } = state;
			return <ExportProgress task={task} completedCount={completedCount} onCancel={resetExport} />;
		}
		if (state.status === "failed") {
			const { task, error } = state;
			return <ExportFailure error={error} onRetry={() => startExport(task)} onBack={showFormats} />;
		}
		if (!splitExport) return <FormatList entryCount={entryCount} onSelect={selectFormat} />;
		const { format, sharedPartNumbers } = splitExport;
		return (
			<PartList
				format={format}
				entryCount={entryCount}
				sharedPartNumbers={sharedPartNumbers}
				onSelect={({ number, start, end }) =>
					startExport({ format, entryIds: entryIds.slice(start, end), partNumber: number })
				}
				onBack={showFormats}
			/>
		);
	}

	return (
		<Sheet
			title={t("common.export")}
			subtitle={t("common.scanCount", { count: entryCount })}
			isDismissible={state.status !== "running"}
			onClose={onClose}
		>
			{renderContent()}
		</Sheet>
	);
}
