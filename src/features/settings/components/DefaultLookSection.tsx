import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ENHANCE_MODES } from "@/domain/models";
import { useSettings } from "@/stores/appContext";

export function DefaultLookSection(): ReactElement {
	const { t } = useTranslation();
	const enhanceMode = useSettings((settings) => settings.defaultEnhanceMode);
	const updateSettings = useSettings((settings) => settings.updateSettings);
	return (
		<Section label={t("settings.defaultLook")}>
			<SegmentedControl
				label={t("settings.defaultLook")}
				options={ENHANCE_MODES.map((value) => ({
					value,
					label: t(`common.enhanceModes.${value}`),
				}))}
				value={enhanceMode}
				onChange={(defaultEnhanceMode) => updateSettings({ defaultEnhanceMode })}
			/>
		</Section>
	);
}
