import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet, useUnsavedChanges } from "@/components/FormSheet";
import { TagInput } from "@/components/labels/TagInput";
import { commitTypedTag, type TagDraft, validateTagDraft } from "@/components/labels/tagDraft";
import { Button } from "@/components/ui/Button";
import { getErrorMessage } from "@/i18n/getErrorMessage";
import { useServices } from "@/stores/appContext";
import type { BulkSheetProps } from "./bulkSheetProps";

export function AddTagsSheet(props: BulkSheetProps): ReactElement {
	const { t } = useTranslation();
	return (
		<FormSheet
			title={t("archive.addTags")}
			subtitle={t("common.scanCount", { count: props.entryIds.length })}
			onClose={props.onClose}
		>
			<AddTagsForm {...props} />
		</FormSheet>
	);
}

function AddTagsForm({ entryIds, onFinish }: BulkSheetProps): ReactElement {
	const { t } = useTranslation();
	const { entries } = useServices();
	const [draft, setDraft] = useState<TagDraft>({ tagNames: [], typedText: "" });
	const { tagNames } = commitTypedTag(draft);
	const tagging = useMutation({
		mutationFn: () => entries.addTags(entryIds, tagNames),
		onSuccess: () => onFinish(t("archive.tagged", { count: entryIds.length })),
		meta: { showsOwnError: true },
	});

	useUnsavedChanges(tagNames.length > 0 || draft.typedText !== "");

	function handleChange(nextDraft: TagDraft): void {
		setDraft(nextDraft);
		tagging.reset();
	}

	return (
		<>
			<TagInput
				value={draft}
				errorMessage={tagging.error && getErrorMessage(t, tagging.error)}
				onChange={handleChange}
			/>
			<Button
				label={t("archive.addTags")}
				disabled={tagNames.length === 0 || validateTagDraft(draft) !== null}
				isBusy={tagging.isPending}
				onPress={tagging.mutate}
			/>
		</>
	);
}
