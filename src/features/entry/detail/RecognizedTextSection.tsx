import CircleAlert from "lucide-react-native/icons/circle-alert";
import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HighlightedText } from "@/components/ui/HighlightedText";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Entry, OcrStatus } from "@/domain/models";
import { findHighlightRanges } from "@/domain/search/findHighlightRanges";
import { CopyButton } from "../CopyButton";
import { ProgressNotice } from "../ProgressNotice";
import { RecognitionIndicator } from "../RecognitionIndicator";
import type { EntryActions } from "./useEntryActions";

/** Longer text is collapsed, so that the AI panel below it stays within reach. */
const COLLAPSED_LINE_COUNT = 12;
const COLLAPSED_TEXT_LENGTH = 900;

interface RecognizedTextSectionProps {
	entry: Entry;
	searchText: string;
	actions: EntryActions;
}

export function RecognizedTextSection({
	entry: { ocrText, ocrStatus, ocrEdited },
	searchText,
	actions,
}: RecognizedTextSectionProps): ReactElement {
	const { t } = useTranslation();
	if (ocrText === "") {
		return (
			<Section label={t("entry.recognisedText")}>
				<RecognitionNotice ocrStatus={ocrStatus} actions={actions} />
			</Section>
		);
	}
	return (
		<Section
			label={t("entry.recognisedText")}
			accessory={
				ocrStatus === "pending" ? (
					<RecognitionIndicator />
				) : (
					<CopyButton label={t("entry.copyText")} text={ocrText} />
				)
			}
		>
			<TextCard text={ocrText} searchText={searchText} />
			{ocrStatus === "failed" && !ocrEdited && (
				<RecognitionNotice ocrStatus={ocrStatus} actions={actions} />
			)}
			{(ocrStatus === "failed" || ocrStatus === "empty") && ocrEdited && (
				<Text variant="caption" color="textSecondary" style={styles.note}>
					{t("entry.typedTextNote")}
				</Text>
			)}
		</Section>
	);
}

function TextCard({ text, searchText }: { text: string; searchText: string }): ReactElement {
	const { t } = useTranslation();
	const ranges = findHighlightRanges(text, searchText);
	// Collapsing must not hide a match.
	const [isExpanded, setIsExpanded] = useState(ranges.length > 0);
	const isLong =
		text.length > COLLAPSED_TEXT_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;

	return (
		<Card>
			<HighlightedText
				selectable
				text={text}
				ranges={ranges}
				numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
			/>
			{isLong && (
				<Button
					label={t(isExpanded ? "entry.showLessText" : "entry.showAllText")}
					variant="link"
					onPress={() => setIsExpanded(!isExpanded)}
					style={styles.toggle}
				/>
			)}
		</Card>
	);
}

interface RecognitionNoticeProps {
	ocrStatus: OcrStatus;
	actions: EntryActions;
}

function RecognitionNotice({ ocrStatus, actions }: RecognitionNoticeProps): ReactElement {
	const { t } = useTranslation();
	if (ocrStatus === "pending") {
		return (
			<ProgressNotice title={t("common.recognising")} message={t("entry.recognisingMessage")} />
		);
	}
	if (ocrStatus === "failed") {
		return (
			<Notice
				icon={CircleAlert}
				iconColor="danger"
				title={t("entry.failedTitle")}
				message={t("entry.failedMessage")}
			>
				<Button label={t("common.tryAgain")} variant="pill" onPress={actions.rescanText} />
			</Notice>
		);
	}
	return (
		<Notice icon={ScanText} title={t("entry.noTextTitle")} message={t("entry.noTextMessage")}>
			<Button label={t("entry.addText")} variant="pill" onPress={actions.editEntry} />
		</Notice>
	);
}

const styles = StyleSheet.create({
	note: { paddingHorizontal: 4 },
	toggle: { alignSelf: "flex-start", marginLeft: -4, marginBottom: -10 },
});
