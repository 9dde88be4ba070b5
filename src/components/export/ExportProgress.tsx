import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Row";
import { FORMAT_ICONS } from "./formatIcons";
import type { ExportTask } from "./useExport";

interface ExportProgressProps {
	task: ExportTask;
	completedCount: number;
	onCancel: () => void;
}

export function ExportProgress({
	task: { format, entryIds, partNumber },
	completedCount,
	onCancel,
}: ExportProgressProps): ReactElement {
	const { t } = useTranslation();
	const total = entryIds.length;
	const number = Math.floor(completedCount) + 1;
	const label =
		number > total ? t("exporting.ready") : t("exporting.progress", { number, count: total });

	return (
		<>
			<Card style={styles.card}>
				<Row
					icon={FORMAT_ICONS[format]}
					title={t(`exporting.formats.${format}.name`, { count: total })}
					subtitle={t(`exporting.formats.${format}.hint`, { count: total })}
					value={partNumber ? t("exporting.part", { number: partNumber }) : undefined}
				/>
				<ProgressBar label={label} fraction={completedCount / total} />
			</Card>
			<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
		</>
	);
}

const styles = StyleSheet.create({ card: { paddingTop: 4, gap: 8 } });
