import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
	type ExportPart,
	type LimitedFormat,
	MAX_ENTRY_COUNTS,
	splitIntoParts,
} from "@/domain/export/exportFormats";
import { ActionStack } from "../ui/ActionStack";
import { Button } from "../ui/Button";
import { CheckIndicator } from "../ui/indicators";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { FORMAT_ICONS } from "./formatIcons";

interface PartListProps {
	format: LimitedFormat;
	entryCount: number;
	sharedPartNumbers: ReadonlySet<number>;
	onSelect: (part: ExportPart) => void;
	onBack: () => void;
}

/** Explains that the selection is too large for one export, and offers it in parts. */
export function PartList({
	format,
	entryCount,
	sharedPartNumbers,
	onSelect,
	onBack,
}: PartListProps): ReactElement {
	const { t } = useTranslation();
	const parts = splitIntoParts(format, entryCount);
	const nextPart = parts.find(({ number }) => !sharedPartNumbers.has(number));
	const counts = { limit: MAX_ENTRY_COUNTS[format], partCount: parts.length };

	function renderPart(part: ExportPart): ReactElement {
		const { number, start, end } = part;
		const isShared = sharedPartNumbers.has(number);
		return (
			<Row
				key={number}
				icon={FORMAT_ICONS[format]}
				title={t("exporting.part", { number })}
				subtitle={t("exporting.partRange", { count: end - start, first: start + 1, last: end })}
				value={isShared ? t("exporting.partShared") : undefined}
				trailing={isShared ? <CheckIndicator isChecked shape="circle" /> : undefined}
				onPress={() => onSelect(part)}
			/>
		);
	}

	return (
		<>
			<Notice
				icon={Layers}
				title={t(`exporting.overLimit.${format}.title`, counts)}
				message={t(`exporting.overLimit.${format}.message`, counts)}
			/>
			<ActionStack>
				{nextPart && (
					<Button
						label={t("exporting.exportPart", { number: nextPart.number })}
						onPress={() => onSelect(nextPart)}
					/>
				)}
				<Button variant="secondary" label={t("exporting.chooseFormat")} onPress={onBack} />
			</ActionStack>
			<Section label={t("exporting.parts", { ...counts, sharedCount: sharedPartNumbers.size })}>
				<RowGroup>{parts.map(renderPart)}</RowGroup>
			</Section>
		</>
	);
}
