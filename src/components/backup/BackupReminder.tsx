import Archive from "lucide-react-native/icons/archive";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { isReminderDue } from "@/domain/backup/reminder";
import { useSettings } from "@/stores/appContext";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { BackupFlow } from "./BackupFlow";
import { useCountWithoutBackup } from "./useCountWithoutBackup";

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactElement {
	const { t } = useTranslation();
	const entryCount = useCountWithoutBackup() ?? 0;
	const dismissedCount = useSettings((settings) => settings.dismissedReminderCount);
	const updateSettings = useSettings((settings) => settings.updateSettings);
	const [isBackingUp, setIsBackingUp] = useState(false);

	return (
		<>
			{isReminderDue(entryCount, dismissedCount) && (
				<Notice
					icon={Archive}
					iconColor="warning"
					title={t("backup.reminder.title")}
					message={t("backup.reminder.message", { count: entryCount })}
				>
					<Button
						variant="pill"
						label={t("backup.reminder.action")}
						onPress={() => setIsBackingUp(true)}
					/>
					<IconButton
						variant="plain"
						icon={X}
						label={t("backup.reminder.dismiss")}
						onPress={() => updateSettings({ dismissedReminderCount: entryCount })}
					/>
				</Notice>
			)}
			{isBackingUp && <BackupFlow onClose={() => setIsBackingUp(false)} />}
		</>
	);
}
