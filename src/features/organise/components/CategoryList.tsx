import Folders from "lucide-react-native/icons/folders";
import Inbox from "lucide-react-native/icons/inbox";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { CategoryTile } from "@/components/labels/CategoryTile";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { screenStyles } from "@/components/ui/Screen";
import type { ArchiveFilter } from "@/domain/archiveQuery";
import type { Category, WithEntryCount } from "@/domain/models";
import { useEntryCount } from "@/stores/archiveQueries";
import { useShowScans } from "../hooks/useShowScans";
import { CategoryOptions } from "./CategoryOptions";
import { LabelRow } from "./LabelRow";

const UNCATEGORISED_FILTER: ArchiveFilter = { category: { kind: "uncategorised" }, tagIds: [] };

interface CategoryListProps {
	categories: WithEntryCount<Category>[];
	onCreate: () => void;
}

export function CategoryList({ categories, onCreate }: CategoryListProps): ReactElement {
	const { t } = useTranslation();
	const showScans = useShowScans();
	const paddingBottom = useFloatingBarClearance();
	const uncategorisedCount = useEntryCount(UNCATEGORISED_FILTER) ?? 0;
	const [openCategory, setOpenCategory] = useState<WithEntryCount<Category> | null>(null);

	return (
		<ScrollView contentContainerStyle={[screenStyles.column, styles.content, { paddingBottom }]}>
			{categories.length === 0 ? (
				<EmptyState
					icon={Folders}
					title={t("organise.noCategoriesTitle")}
					message={t("organise.noCategoriesMessage")}
				>
					<Button label={t("labels.createCategory")} icon={Plus} onPress={onCreate} />
				</EmptyState>
			) : (
				<>
					<RowGroup>
						{categories.map((category) => (
							<LabelRow
								key={category.id}
								name={category.name}
								entryCount={category.entryCount}
								leading={<CategoryTile colour={category.colour} />}
								onPress={() =>
									showScans({ category: { kind: "category", categoryId: category.id } })
								}
								onShowOptions={() => setOpenCategory(category)}
							/>
						))}
					</RowGroup>
					<RowGroup>
						<Row
							title={t("common.uncategorised")}
							subtitle={t("common.scanCount", { count: uncategorisedCount })}
							icon={Inbox}
							onPress={() => showScans(UNCATEGORISED_FILTER)}
						/>
					</RowGroup>
				</>
			)}
			{openCategory && (
				<CategoryOptions category={openCategory} onClose={() => setOpenCategory(null)} />
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 12, paddingTop: 8 } });
