import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnsavedChanges } from "@/components/FormSheet";
import { Button } from "@/components/ui/Button";
import { LabeledInput } from "@/components/ui/LabeledInput";
import type { Tag } from "@/domain/models";
import { cleanTagName, createNameKey } from "@/domain/text/names";
import { TAG_NAME_RULE, validateText } from "@/domain/validation";
import { useServices } from "@/stores/appContext";

interface RenameTagFormProps {
	tag: Tag;
	otherTags: readonly Tag[];
	/** Called instead of renaming when the new name belongs to `targetTag`. */
	onMerge: (targetTag: Tag) => void;
	onRename: () => void;
}

export function RenameTagForm({
	tag,
	otherTags,
	onMerge,
	onRename,
}: RenameTagFormProps): ReactElement {
	const { t } = useTranslation();
	const { tags } = useServices();
	const [name, setName] = useState(tag.name);
	const errorCode = validateText(TAG_NAME_RULE, name);
	const renaming = useMutation({
		mutationFn: () => tags.renameTag(tag.id, name),
		onSuccess: onRename,
	});

	useUnsavedChanges(name !== tag.name);

	function saveName(): void {
		if (errorCode) return;
		const nameKey = createNameKey(cleanTagName(name));
		const existingTag = otherTags.find((otherTag) => createNameKey(otherTag.name) === nameKey);
		if (existingTag) onMerge(existingTag);
		else renaming.mutate();
	}

	return (
		<>
			<LabeledInput
				label={t("labels.name")}
				value={name}
				errorMessage={errorCode && t(`validation.${errorCode}`)}
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
				enterKeyHint="done"
				onChangeText={setName}
				onSubmitEditing={saveName}
			/>
			<Button label={t("common.save")} isBusy={renaming.isPending} onPress={saveName} />
		</>
	);
}
