import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { ArticleScreen } from "./components/ArticleScreen";
import { HelpQuestion } from "./components/HelpQuestion";

const SECTIONS = [
	{ label: "scanningSection", keys: ["goodScan", "looks", "wrongText"] },
	{ label: "findingSection", keys: ["search", "exportMany", "offline"] },
	{ label: "backupSection", keys: ["lostPhone", "newPhone", "restoreModes"] },
] as const;

export function HelpScreen(): ReactElement {
	const { t } = useTranslation();
	const [expandedKey, setExpandedKey] = useState<string | null>(SECTIONS[0].keys[0]);
	return (
		<ArticleScreen title={t("settings.help.title")} subtitle={t("settings.help.subtitle")}>
			{SECTIONS.map(({ label, keys }) => (
				<Section key={label} label={t(`settings.help.${label}`)}>
					<RowGroup>
						{keys.map((key) => (
							<HelpQuestion
								key={key}
								question={t(`settings.help.questions.${key}.question`)}
								answer={t(`settings.help.questions.${key}.answer`)}
								isExpanded={key === expandedKey}
								onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
							/>
						))}
					</RowGroup>
				</Section>
			))}
		</ArticleScreen>
	);
}
