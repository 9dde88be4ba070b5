import { useMutation } from "@tanstack/react-query";
import FolderInput from "lucide-react-native/icons/folder-input";
import Hash from "lucide-react-native/icons/hash";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportSheet } from "@/components/export/ExportSheet";
import { FloatingBar, FloatingBarItem } from "@/components/ui/FloatingBar";
import { IconButton } from "@/components/ui/IconButton";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { useAdapters, useArchiveView, useServices } from "@/stores/appContext";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { SIZES } from "@/theme/tokens";
import { useArchiveBack } from "../hooks/useArchiveBack";
import { AddTagsSheet } from "./AddTagsSheet";
import { MoveToCategorySheet } from "./MoveToCategorySheet";

export function SelectionBar({ selectedIds }: { selectedIds: ReadonlySet<string> }): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const { toast } = useAdapters();
	const { entries, search } = useServices();
	const confirm = useConfirmation();
	const setSelection = useArchiveView((view) => view.setSelection);
	const [openSheet, setOpenSheet] = useState<"category" | "tags" | null>(null);
	const entryIds = [...selectedIds];
	const count = entryIds.length;

	function finishSelection(message: string): void {
		setSelection(null);
		toast.showMessage(message);
	}

	const exportOrder = useMutation({
		async mutationFn() {
			const archiveIds = await search.listEntryIds({ text: "", filter: EMPTY_FILTER });
			return archiveIds.filter((id) => selectedIds.has(id));
		},
	});

	const deletion = useMutation({
		mutationFn: () => entries.deleteEntries(entryIds),
		onSuccess: () => finishSelection(t("archive.deleted", { count })),
	});

	async function confirmDeletion(): Promise<void> {
		const isConfirmed = await confirm({
			title: t("archive.deleteTitle", { count }),
			message: t("archive.deleteMessage", { count }),
			confirmLabel: t("common.delete"),
			isDestructive: true,
		});
		if (isConfirmed) deletion.mutate();
	}

	useArchiveBack(true, () => setSelection(null));

	const disabled = count === 0 || deletion.isPending;
	const sheetProps = { entryIds, onFinish: finishSelection, onClose: () => setOpenSheet(null) };
	return (
		<>
			<FloatingBar
				role="toolbar"
				accessory={
					<IconButton
						icon={X}
						label={t("archive.stopSelecting")}
						onPress={() => setSelection(null)}
						style={styles.closeButton}
					/>
				}
			>
				<FloatingBarItem
					icon={Share}
					label={t("common.export")}
					disabled={disabled}
					onPress={exportOrder.mutate}
				/>
				<FloatingBarItem
					icon={FolderInput}
					label={t("archive.category")}
					disabled={disabled}
					onPress={() => setOpenSheet("category")}
				/>
				<FloatingBarItem
					icon={Hash}
					label={t("archive.tag")}
					disabled={disabled}
					onPress={() => setOpenSheet("tags")}
				/>
				<FloatingBarItem
					icon={Trash}
					label={t("common.delete")}
					isDestructive
					disabled={disabled}
					onPress={confirmDeletion}
				/>
			</FloatingBar>
			{exportOrder.data && <ExportSheet entryIds={exportOrder.data} onClose={exportOrder.reset} />}
			{openSheet === "category" && <MoveToCategorySheet {...sheetProps} />}
			{openSheet === "tags" && <AddTagsSheet {...sheetProps} />}
		</>
	);
}

const themedStyles = createThemedStyles(({ shadows }) => ({
	closeButton: { width: SIZES.bottomBar, height: SIZES.bottomBar, boxShadow: shadows.floating },
}));
