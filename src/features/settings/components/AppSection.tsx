import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Shield from "lucide-react-native/icons/shield";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatByteCount } from "@/components/backup/formatByteCount";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useServices, useSettings } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { AppearanceSheet } from "./AppearanceSheet";

export function AppSection(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { backup } = useServices();
	const appearance = useSettings((settings) => settings.appearance);
	const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
	const { data: archiveBytes } = useQuery({
		queryKey: [ARCHIVE_KEY, "archiveBytes"],
		queryFn: () => backup.getArchiveBytes(),
		// Measuring visits every image file, and this tab stays mounted while scans are saved.
		enabled: useIsFocused(),
		throwOnError: false,
	});

	return (
		<Section label={t("settings.appSection")}>
			<RowGroup>
				<Row
					icon={SunMoon}
					title={t("settings.appearance")}
					value={t(`settings.appearances.${appearance}`)}
					onPress={() => setIsChoosingAppearance(true)}
				/>
				<Row
					icon={Shield}
					title={t("settings.privacy.title")}
					onPress={() => navigation.navigate("Privacy")}
				/>
				<Row
					icon={CircleQuestionMark}
					title={t("settings.help.title")}
					onPress={() => navigation.navigate("Help")}
				/>
				<Row
					icon={HardDrive}
					title={t("settings.storageUsed")}
					value={archiveBytes === undefined ? undefined : formatByteCount(t, archiveBytes)}
				/>
			</RowGroup>
			{isChoosingAppearance && <AppearanceSheet onClose={() => setIsChoosingAppearance(false)} />}
		</Section>
	);
}
