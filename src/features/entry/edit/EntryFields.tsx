import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CategoryPicker } from "@/components/labels/CategoryPicker";
import { TagInput } from "@/components/labels/TagInput";
import { LabeledInput } from "@/components/ui/LabeledInput";
import type { OcrStatus } from "@/domain/models";
import { OCR_TEXT_RULE, TITLE_RULE, validateText } from "@/domain/validation";
import { RecognitionIndicator } from "../RecognitionIndicator";
import type { EntryForm } from "./useEntryForm";

interface EntryFieldsProps {
	form: EntryForm;
	ocrStatus: OcrStatus;
}

export function EntryFields({ form, ocrStatus }: EntryFieldsProps): ReactElement {
	const { t } = useTranslation();
	const { title, ocrText } = form;
	const titleErrorCode = validateText(TITLE_RULE, title.value);
	const textErrorCode = validateText(OCR_TEXT_RULE, ocrText.value);

	return (
		<>
			<LabeledInput
				label={t("entry.title")}
				value={title.value}
				errorMessage={titleErrorCode && t(`validation.${titleErrorCode}`)}
				enterKeyHint="done"
				onChangeText={title.onChangeText}
				onFocusChange={title.onFocusChange}
			/>
			<CategoryPicker categoryId={form.categoryId} onChange={form.setCategoryId} />
			<TagInput value={form.tagDraft} onChange={form.setTagDraft} />
			<LabeledInput
				label={t("entry.recognisedText")}
				accessory={ocrStatus === "pending" && <RecognitionIndicator />}
				placeholder={t(`entry.textPlaceholders.${ocrStatus}`)}
				value={ocrText.value}
				errorMessage={textErrorCode && t(`validation.${textErrorCode}`)}
				multiline
				// The field grows with its text, and the form scrolls the caret above the keyboard.
				scrollEnabled={false}
				onChangeText={ocrText.onChangeText}
				onFocusChange={ocrText.onFocusChange}
				style={styles.text}
			/>
		</>
	);
}

const styles = StyleSheet.create({ text: { minHeight: 138 } });
