import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";

/** Sits beside the label of the recognised text. */
export function RecognitionIndicator(): ReactElement {
	const { t } = useTranslation();
	return (
		<View role="status" style={styles.indicator}>
			<Spinner color="accentText" />
			<Text variant="captionStrong" color="accentText">
				{t("common.recognising")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	indicator: { flexDirection: "row", alignItems: "center", gap: 8 },
});
