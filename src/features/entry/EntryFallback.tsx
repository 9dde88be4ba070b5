import { StackActions, useNavigation } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/components/ui/Screen";

/** Replaces a screen whose entry is still being read or no longer exists. */
export function EntryFallback({ isLoading }: { isLoading: boolean }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (isLoading) return <Screen />;
	return (
		<Screen>
			<NavigationHeader onExit={navigation.goBack} />
			<ScrollView contentContainerStyle={screenStyles.scrollContent}>
				<EmptyState
					icon={FileX}
					title={t("entry.notFoundTitle")}
					message={t("entry.notFoundMessage")}
				>
					<Button
						label={t("entry.backToArchive")}
						onPress={() => navigation.dispatch(StackActions.popToTop())}
					/>
				</EmptyState>
			</ScrollView>
		</Screen>
	);
}
