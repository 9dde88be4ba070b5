import CircleCheck from "lucide-react-native/icons/circle-check";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RestoreResult } from "@/services/backup/restoreContents";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { useAnnouncement } from "../ui/useAnnouncement";
import { MissingImagesNotice } from "./notices";

interface RestoreSummaryProps {
	result: RestoreResult;
	onClose: () => void;
}

export function RestoreSummary({ result, onClose }: RestoreSummaryProps): ReactElement {
	const { t } = useTranslation();
	const addedText = t("backup.restore.added", { count: result.addedEntryCount });
	useAnnouncement(addedText);

	return (
		<>
			<RowGroup>
				<Row
					leading={<IconTile icon={CircleCheck} color="success" />}
					title={addedText}
					subtitle={t("backup.restore.addedLabels", {
						categories: t("organise.categoryCount", { count: result.addedCategoryCount }),
						tags: t("organise.tagCount", { count: result.addedTagCount }),
					})}
				/>
				{result.skippedEntryCount > 0 && (
					<Row
						icon={SkipForward}
						title={t("backup.restore.skipped", { count: result.skippedEntryCount })}
						subtitle={t("backup.restore.skippedHint")}
					/>
				)}
			</RowGroup>
			<MissingImagesNotice
				entryCount={result.missingImageCount}
				message={t("backup.restore.missingImagesMessage")}
			/>
			<Button label={t("common.done")} onPress={onClose} />
		</>
	);
}
