import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Divider } from "@/components/ui/RowGroup";
import { screenStyles } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ArchiveQuery } from "@/domain/archiveQuery";
import { SIZES } from "@/theme/tokens";
import { useListPosition } from "./useListPosition";

interface ListStepperProps {
	query: ArchiveQuery;
	entryId: string;
	onStep: (entryId: string) => void;
}

export function ListStepper({ query, entryId, onStep }: ListStepperProps): ReactElement | null {
	const { t } = useTranslation();
	const position = useListPosition(query, entryId);
	if (!position || position.entryCount < 2) return null;

	return (
		<>
			<Divider />
			<View style={[screenStyles.column, styles.bar]}>
				<StepButton direction="previous" entryId={position.previousEntryId} onStep={onStep} />
				<Text variant="metadata" color="textSecondary" style={styles.position}>
					{t("entry.listPosition", { number: position.index + 1, entryCount: position.entryCount })}
				</Text>
				<StepButton direction="next" entryId={position.nextEntryId} onStep={onStep} />
			</View>
		</>
	);
}

interface StepButtonProps extends Pick<ListStepperProps, "onStep"> {
	direction: "previous" | "next";
	entryId: string | null;
}

function StepButton({ direction, entryId, onStep }: StepButtonProps): ReactElement {
	const { t } = useTranslation();
	const label = t(`entry.${direction}`);
	return (
		<Touchable
			aria-label={label}
			disabled={entryId === null}
			haptic="selection"
			onPress={() => entryId && onStep(entryId)}
			style={[styles.button, direction === "next" && styles.reversed]}
		>
			<Icon icon={direction === "next" ? ChevronRight : ChevronLeft} size={16} />
			<Text variant="metadata" numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", gap: 8 },
	position: { maxWidth: "40%", textAlign: "center" },
	button: { flex: 1, minHeight: SIZES.control, flexDirection: "row", alignItems: "center", gap: 4 },
	reversed: { flexDirection: "row-reverse" },
	label: { flexShrink: 1 },
});
