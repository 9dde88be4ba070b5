import { useMutation } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CategorySheet } from "@/components/labels/CategorySheet";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { Category, WithEntryCount } from "@/domain/models";
import { useServices } from "@/stores/appContext";

interface CategoryOptionsProps {
	category: WithEntryCount<Category>;
	onClose: () => void;
}

export function CategoryOptions({ category, onClose }: CategoryOptionsProps): ReactElement {
	const { t } = useTranslation();
	const { categories } = useServices();
	const confirm = useConfirmation();
	const [isEditing, setIsEditing] = useState(false);
	const { name, entryCount: count } = category;

	const deletion = useMutation({
		async mutationFn() {
			onClose();
			const isConfirmed = await confirm({
				title: t("organise.deleteCategoryTitle", { name }),
				message: t("organise.deleteCategoryMessage", { count }),
				confirmLabel: t("common.delete"),
				isDestructive: true,
			});
			if (isConfirmed) await categories.deleteCategory(category.id);
		},
	});

	if (isEditing) return <CategorySheet category={category} onClose={onClose} />;
	return (
		<Sheet title={name} subtitle={t("common.scanCount", { count })} onClose={onClose}>
			<RowGroup>
				<Row
					title={t("organise.renameOrRecolour")}
					icon={Pencil}
					onPress={() => setIsEditing(true)}
				/>
				<Row
					title={t("organise.deleteCategory")}
					icon={Trash}
					trailing={null}
					isDestructive
					onPress={deletion.mutate}
				/>
			</RowGroup>
		</Sheet>
	);
}
