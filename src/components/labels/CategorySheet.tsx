import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { suggestCategoryColour } from "@/domain/categoryColours";
import type { Category } from "@/domain/models";
import { CATEGORY_NAME_RULE, validateText } from "@/domain/validation";
import { getErrorMessage } from "@/i18n/getErrorMessage";
import { useServices } from "@/stores/appContext";
import { useCategories } from "@/stores/archiveQueries";
import { FormSheet, useUnsavedChanges } from "../FormSheet";
import { Button } from "../ui/Button";
import { ColorDot } from "../ui/ColorDot";
import { LabeledInput } from "../ui/LabeledInput";
import { ColourField } from "./ColourField";

interface CategorySheetProps {
	/** The category to rename or recolour. Without one, the sheet creates a category. */
	category?: Category;
	onCreate?: (category: Category) => void;
	onClose: () => void;
}

export function CategorySheet(props: CategorySheetProps): ReactElement {
	const { t } = useTranslation();
	return (
		<FormSheet
			title={t(props.category ? "labels.editCategory" : "labels.newCategory")}
			isContentDraggable={false}
			onClose={props.onClose}
		>
			<CategoryForm {...props} />
		</FormSheet>
	);
}

function CategoryForm({ category, onCreate, onClose }: CategorySheetProps): ReactElement {
	const { t } = useTranslation();
	const { categories } = useServices();
	const usedColours = useCategories()?.map(({ colour }) => colour) ?? [];
	const [name, setName] = useState(category?.name ?? "");
	const [colour, setColour] = useState(category?.colour ?? suggestCategoryColour(usedColours));

	const saving = useMutation({
		async mutationFn() {
			if (category) return categories.updateCategory(category.id, { name, colour });
			const newCategory = await categories.createCategory({ name, colour });
			onCreate?.(newCategory);
		},
		onSuccess: onClose,
		meta: { showsOwnError: true },
	});

	useUnsavedChanges(category ? name !== category.name || colour !== category.colour : name !== "");

	function saveCategory(): void {
		if (!saving.isPending) saving.mutate();
	}

	function handleChangeName(text: string): void {
		setName(text);
		saving.reset();
	}

	const isTooLong = validateText(CATEGORY_NAME_RULE, name) === "categoryNameTooLong";
	const saveErrorMessage = saving.error && getErrorMessage(t, saving.error);

	return (
		<>
			<LabeledInput
				label={t("labels.name")}
				accessory={<ColorDot color={colour} size={12} />}
				placeholder={t("labels.namePlaceholder")}
				value={name}
				errorMessage={isTooLong ? t("validation.categoryNameTooLong") : saveErrorMessage}
				autoFocus={!category}
				enterKeyHint="done"
				onChangeText={handleChangeName}
				onSubmitEditing={saveCategory}
			/>
			<ColourField value={colour} onChange={setColour} />
			<Button
				label={t(category ? "common.save" : "labels.createCategory")}
				isBusy={saving.isPending}
				onPress={saveCategory}
			/>
		</>
	);
}
