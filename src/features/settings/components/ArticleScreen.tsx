import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/components/ui/Screen";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { SPACING } from "@/theme/tokens";

interface ArticleScreenProps extends PropsWithChildren {
	title: string;
	subtitle: string;
}

/** A pushed screen of text under a large title. */
export function ArticleScreen({ title, subtitle, children }: ArticleScreenProps): ReactElement {
	const navigation = useNavigation();
	const paddingBottom = useSafeAreaInsets().bottom + SPACING.section;
	return (
		<Screen>
			<NavigationHeader onExit={navigation.goBack} />
			{/* Focusable, so that a hardware keyboard can scroll a page that has no controls. */}
			<ScrollView tabIndex={0} contentContainerStyle={[screenStyles.column, { paddingBottom }]}>
				<TitleHeader title={title} subtitle={subtitle} />
				{children}
			</ScrollView>
		</Screen>
	);
}
