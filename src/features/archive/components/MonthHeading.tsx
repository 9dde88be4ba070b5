import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatMonth } from "@/i18n/formatDate";
import { SIZES } from "@/theme/tokens";

interface MonthHeadingProps {
	startsAt: number;
	onPress: () => void;
}

export function MonthHeading({ startsAt, onPress }: MonthHeadingProps): ReactElement {
	const { t } = useTranslation();
	const month = formatMonth(startsAt);
	return (
		<Touchable
			aria-label={t("archive.monthHeadingLabel", { month })}
			onPress={onPress}
			style={styles.heading}
		>
			<Text variant="label" color="textSecondary">
				{month}
			</Text>
			<Icon icon={ChevronDown} size={14} color="textSecondary" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	heading: {
		minHeight: SIZES.touchTarget,
		alignSelf: "flex-start",
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingTop: 6,
		paddingHorizontal: 10,
	},
});
