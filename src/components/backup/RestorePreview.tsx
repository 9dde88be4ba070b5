import Archive from "lucide-react-native/icons/archive";
import Merge from "lucide-react-native/icons/merge";
import Replace from "lucide-react-native/icons/replace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "@/i18n/formatDate";
import type { RestoreMode } from "@/services/backup/restoreContents";
import type { BackupPreview } from "@/services/backup/restoreService";
import { Notice } from "../ui/Notice";
import { useConfirmation } from "../ui/OverlayProvider";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { MissingImagesNotice } from "./notices";

interface RestorePreviewProps {
	preview: BackupPreview;
	onSelectMode: (mode: RestoreMode) => void;
}

export function RestorePreview({ preview, onSelectMode }: RestorePreviewProps): ReactElement {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const removesEntries = preview.currentEntryCount > 0;

	async function confirmReplace(): Promise<void> {
		const isConfirmed =
			!removesEntries ||
			(await requestConfirmation({
				title: t("backup.restore.confirmTitle", { count: preview.currentEntryCount }),
				message: t("backup.restore.confirmMessage"),
				confirmLabel: t("backup.restore.replace"),
				isDestructive: true,
			}));
		if (isConfirmed) onSelectMode("replace");
	}

	return (
		<>
			<Notice
				icon={Archive}
				title={t("common.scanCount", { count: preview.entryCount })}
				message={t("backup.restore.backupDate", { date: formatDateTime(preview.createdAt) })}
			/>
			<MissingImagesNotice
				entryCount={preview.missingImageCount}
				message={t("backup.restore.missingImagesMessage")}
			/>
			<Section label={t("backup.restore.chooseMode")}>
				<RowGroup>
					<Row
						icon={Merge}
						title={t("backup.restore.merge")}
						subtitle={t("backup.restore.mergeHint", { count: preview.newEntryCount })}
						onPress={() => onSelectMode("merge")}
					/>
					<Row
						icon={Replace}
						title={t("backup.restore.replace")}
						subtitle={t("backup.restore.replaceHint", { count: preview.currentEntryCount })}
						isDestructive={removesEntries}
						onPress={confirmReplace}
					/>
				</RowGroup>
			</Section>
		</>
	);
}
