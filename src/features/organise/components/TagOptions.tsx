import { useMutation } from "@tanstack/react-query";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/FormSheet";
import { TagChooser } from "@/components/labels/TagChooser";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { Tag, WithEntryCount } from "@/domain/models";
import { useServices } from "@/stores/appContext";
import { RenameTagForm } from "./RenameTagForm";

interface TagOptionsProps {
	tag: WithEntryCount<Tag>;
	tags: WithEntryCount<Tag>[];
	onClose: () => void;
}

export function TagOptions({ tag, tags, onClose }: TagOptionsProps): ReactElement {
	const { t } = useTranslation();
	const services = useServices();
	const confirm = useConfirmation();
	const [step, setStep] = useState<"menu" | "rename" | "merge">("menu");
	const { name, entryCount: count } = tag;
	const otherTags = tags.filter(({ id }) => id !== tag.id);

	const { mutate: mergeTag } = useMutation({
		async mutationFn(targetTag: Tag) {
			const names = { source: name, target: targetTag.name };
			const isConfirmed = await confirm({
				title: t("organise.confirmMergeTitle", names),
				message: t("organise.confirmMergeMessage", names),
				confirmLabel: t("organise.merge"),
			});
			if (!isConfirmed) return;
			await services.tags.mergeTags(tag.id, targetTag.id);
			onClose();
		},
	});

	const { mutate: deleteTag } = useMutation({
		async mutationFn() {
			onClose();
			const isConfirmed = await confirm({
				title: t("organise.deleteTagTitle", { name }),
				message: t("organise.deleteTagMessage", { count }),
				confirmLabel: t("common.delete"),
				isDestructive: true,
			});
			if (isConfirmed) await services.tags.deleteTag(tag.id);
		},
	});

	if (step === "rename") {
		return (
			<FormSheet title={t("organise.renameTag")} onClose={onClose}>
				<RenameTagForm tag={tag} otherTags={otherTags} onMerge={mergeTag} onRename={onClose} />
			</FormSheet>
		);
	}
	if (step === "merge") {
		return (
			<Sheet
				title={t("organise.mergeTitle", { name })}
				subtitle={t("organise.mergeSubtitle")}
				onClose={onClose}
			>
				<TagChooser tags={otherTags} onPressTag={mergeTag} />
			</Sheet>
		);
	}
	return (
		<Sheet title={`#${name}`} subtitle={t("common.scanCount", { count })} onClose={onClose}>
			<RowGroup>
				<Row title={t("organise.rename")} icon={Pencil} onPress={() => setStep("rename")} />
				{otherTags.length > 0 && (
					<Row
						title={t("organise.mergeIntoAnother")}
						icon={Merge}
						onPress={() => setStep("merge")}
					/>
				)}
				<Row
					title={t("organise.deleteTag")}
					icon={Trash}
					trailing={null}
					isDestructive
					onPress={deleteTag}
				/>
			</RowGroup>
		</Sheet>
	);
}
