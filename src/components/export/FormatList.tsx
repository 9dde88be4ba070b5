import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
	EXPORT_FORMATS,
	type ExportFormat,
	exceedsLimit,
	MAX_ENTRY_COUNTS,
	splitIntoParts,
} from "@/domain/export/exportFormats";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { FORMAT_ICONS } from "./formatIcons";

interface FormatListProps {
	entryCount: number;
	onSelect: (format: ExportFormat) => void;
}

export function FormatList({ entryCount, onSelect }: FormatListProps): ReactElement {
	const { t } = useTranslation();

	function getHint(format: ExportFormat): string {
		if (!exceedsLimit(format, entryCount)) {
			return t(`exporting.formats.${format}.hint`, { count: entryCount });
		}
		return t(`exporting.overLimit.${format}.hint`, {
			limit: MAX_ENTRY_COUNTS[format],
			partCount: splitIntoParts(format, entryCount).length,
		});
	}

	return (
		<RowGroup>
			{EXPORT_FORMATS.map((format) => (
				<Row
					key={format}
					icon={FORMAT_ICONS[format]}
					title={t(`exporting.formats.${format}.name`, { count: entryCount })}
					subtitle={getHint(format)}
					onPress={() => onSelect(format)}
				/>
			))}
		</RowGroup>
	);
}
