import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/theme/themeContext";
import type { ColorName } from "@/theme/tokens";

export function Spinner({ color = "textSecondary" }: { color?: ColorName }): ReactElement {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} />;
}
