import { useMutation } from "@tanstack/react-query";
import Inbox from "lucide-react-native/icons/inbox";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CategorySheet } from "@/components/labels/CategorySheet";
import { CategoryTile } from "@/components/labels/CategoryTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { Category } from "@/domain/models";
import { useServices } from "@/stores/appContext";
import { useCategories } from "@/stores/archiveQueries";
import type { BulkSheetProps } from "./bulkSheetProps";

export function MoveToCategorySheet({ entryIds, onFinish, onClose }: BulkSheetProps): ReactElement {
	const { t } = useTranslation();
	const { entries } = useServices();
	const categories = useCategories() ?? [];
	const [isCreating, setIsCreating] = useState(false);
	const { mutate: moveEntries } = useMutation({
		mutationFn: (category: Category | null) => entries.setCategory(entryIds, category?.id ?? null),
		onSuccess: (_result, category) =>
			onFinish(t("archive.moved", { name: category?.name ?? t("common.uncategorised") })),
	});

	if (isCreating) return <CategorySheet onCreate={moveEntries} onClose={onClose} />;
	return (
		<Sheet
			title={t("archive.moveToCategory")}
			subtitle={t("common.scanCount", { count: entryIds.length })}
			onClose={onClose}
		>
			<RowGroup>
				{categories.map((category) => (
					<Row
						key={category.id}
						title={category.name}
						leading={<CategoryTile colour={category.colour} />}
						trailing={null}
						onPress={() => moveEntries(category)}
					/>
				))}
				<Row
					title={t("common.uncategorised")}
					icon={Inbox}
					trailing={null}
					onPress={() => moveEntries(null)}
				/>
				<Row title={t("labels.newCategory")} icon={Plus} onPress={() => setIsCreating(true)} />
			</RowGroup>
		</Sheet>
	);
}
