import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { suggestCategoryColour } from "@/domain/categoryColours";
import type { Category } from "@/domain/models";
import { CATEGORY_NAME_RULE, validateText } from "@/domain/validation";
import { getErrorMessage } from "@/i18n/getErrorMessage";
import { useServices } from "@/stores/appContext";
import { useCategories } from "@/stores/archiveQueries";
import { Button } from "../ui/Button";
import { ColorDot } from "../ui/ColorDot";
import { LabeledInput } from "../ui/LabeledInput";
import { Sheet } from "../ui/Sheet";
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
		<Sheet
			title={t(props.category ? "labels.editCategory" : "labels.newCategory")}
			isContentDraggable={false}
			onClose={props.onClose}
		>
			<CategoryForm {...props} />
		</Sheet>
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
				enterKeyHint="done"
				onChangeText={handleChangeName}
			/>
			<ColourField value={colour} onChange={setColour} />
			<Button
				label={t(category ? "common.save" : "labels.createCategory")}
				isBusy={saving.isPending}
				onPress={saving.mutate}
			/>
		</>
	);
}
