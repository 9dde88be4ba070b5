import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTransitionStyle } from "@/theme/motion";

interface HelpQuestionProps {
	question: string;
	answer: string;
	isExpanded: boolean;
	onToggle: () => void;
}

export function HelpQuestion({
	question,
	answer,
	isExpanded,
	onToggle,
}: HelpQuestionProps): ReactElement {
	const transitionStyle = useTransitionStyle("transform");
	const rotate = isExpanded ? "180deg" : "0deg";
	return (
		<View>
			<Touchable
				aria-label={question}
				aria-expanded={isExpanded}
				onPress={onToggle}
				style={styles.header}
			>
				<Text variant="rowStrong" style={styles.question}>
					{question}
				</Text>
				<Animated.View style={[transitionStyle, { transform: [{ rotate }] }]}>
					<Icon icon={ChevronDown} size={18} color="textSecondary" />
				</Animated.View>
			</Touchable>
			{isExpanded && (
				<Text color="textSecondary" style={styles.answer}>
					{answer}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 8,
	},
	question: { flex: 1 },
	answer: { paddingBottom: 16 },
});
