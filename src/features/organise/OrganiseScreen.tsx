import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategorySheet } from "@/components/labels/CategorySheet";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, screenStyles } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useCategories, useTags } from "@/stores/archiveQueries";
import { CategoryList } from "./components/CategoryList";
import { TagList } from "./components/TagList";

const SEGMENTS = ["categories", "tags"] as const;

export function OrganiseScreen(): ReactElement {
	const { t } = useTranslation();
	const categories = useCategories();
	const tags = useTags();
	const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("categories");
	const [isCreating, setIsCreating] = useState(false);
	if (!categories || !tags) return <Screen />;

	const summary = t("organise.summary", {
		categories: t("organise.categoryCount", { count: categories.length }),
		tags: t("organise.tagCount", { count: tags.length }),
	});

	return (
		<Screen>
			<View style={[screenStyles.column, styles.header]}>
				<TitleHeader title={t("organise.title")} subtitle={summary}>
					{segment === "categories" && (
						<IconButton
							icon={Plus}
							label={t("labels.newCategory")}
							onPress={() => setIsCreating(true)}
						/>
					)}
				</TitleHeader>
				<SegmentedControl
					label={t("organise.title")}
					options={SEGMENTS.map((value) => ({ value, label: t(`organise.${value}`) }))}
					value={segment}
					onChange={setSegment}
				/>
			</View>
			{segment === "categories" ? (
				<CategoryList categories={categories} onCreate={() => setIsCreating(true)} />
			) : (
				<TagList tags={tags} />
			)}
			{isCreating && <CategorySheet onClose={() => setIsCreating(false)} />}
		</Screen>
	);
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 8 } });
