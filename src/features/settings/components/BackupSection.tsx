import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackupFlow } from "@/components/backup/BackupFlow";
import { RestoreFlow } from "@/components/backup/RestoreFlow";
import { useCountWithoutBackup } from "@/components/backup/useCountWithoutBackup";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useSettings } from "@/stores/appContext";
import { useEntryCount } from "@/stores/archiveQueries";

function useBackupStatus(isArchiveEmpty: boolean): string {
	const { t } = useTranslation();
	const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
	const newCount = useCountWithoutBackup();
	if (isArchiveEmpty) return t("settings.nothingToBackUp");
	if (newCount === undefined) return t("common.loading");
	if (lastBackupAt === null) {
		return `${t("settings.neverBackedUp")} · ${t("common.scanCount", { count: newCount })}`;
	}
	// A restored backup can be dated in the future of this phone's clock.
	const dayCount = Math.max(0, differenceInCalendarDays(new Date(), lastBackupAt));
	const lastBackup = t("settings.lastBackup", { count: dayCount });
	return `${lastBackup} · ${t("settings.newScans", { count: newCount })}`;
}

export function BackupSection(): ReactElement {
	const { t } = useTranslation();
	const isArchiveEmpty = useEntryCount() === 0;
	const status = useBackupStatus(isArchiveEmpty);
	const [flow, setFlow] = useState<"backup" | "restore" | null>(null);

	return (
		<Section label={t("settings.backupSection")}>
			<RowGroup>
				<Row
					icon={Archive}
					title={t("settings.backUp")}
					subtitle={status}
					disabled={isArchiveEmpty}
					onPress={() => setFlow("backup")}
				/>
				<Row
					icon={ArchiveRestore}
					title={t("settings.restore")}
					onPress={() => setFlow("restore")}
				/>
			</RowGroup>
			{flow === "backup" && <BackupFlow onClose={() => setFlow(null)} />}
			{flow === "restore" && <RestoreFlow onClose={() => setFlow(null)} />}
		</Section>
	);
}
