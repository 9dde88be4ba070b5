import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckIndicator } from "@/components/ui/indicators";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useSettings } from "@/stores/appContext";

const OPTIONS = [
	{ appearance: "system", icon: Smartphone },
	{ appearance: "light", icon: Sun },
	{ appearance: "dark", icon: Moon },
] as const;

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactElement {
	const { t } = useTranslation();
	const currentAppearance = useSettings((settings) => settings.appearance);
	const updateSettings = useSettings((settings) => settings.updateSettings);
	return (
		<Sheet title={t("settings.appearance")} onClose={onClose}>
			<View role="radiogroup" aria-label={t("settings.appearance")}>
				<RowGroup>
					{OPTIONS.map(({ appearance, icon }) => (
						<Row
							key={appearance}
							role="radio"
							icon={icon}
							title={t(`settings.appearances.${appearance}`)}
							isChecked={appearance === currentAppearance}
							trailing={
								<CheckIndicator shape="circle" isChecked={appearance === currentAppearance} />
							}
							onPress={() => updateSettings({ appearance })}
						/>
					))}
				</RowGroup>
			</View>
		</Sheet>
	);
}
