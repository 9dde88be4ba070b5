import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import type { Entry } from "@/domain/models";
import { useAdapters, useServices } from "@/stores/appContext";

/** An action that would destroy the user's work asks first. */
export interface EntryActions {
	isRotating: boolean;
	editEntry(): void;
	rotateEntry(): Promise<void>;
	rescanText(): Promise<void>;
	deleteEntry(): Promise<void>;
}

export function useEntryActions({ id: entryId, ocrEdited }: Entry): EntryActions {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { entries, recognition, scans } = useServices();
	const { toast } = useAdapters();
	const requestConfirmation = useConfirmation();

	const rotation = useMutation({
		mutationFn: (overwriteEditedText: boolean) =>
			scans.rotateEntry(entryId, { overwriteEditedText }),
	});
	const rescan = useMutation({ mutationFn: () => recognition.rescanText(entryId) });
	const deletion = useMutation({
		mutationFn: () => entries.deleteEntries([entryId]),
		onSuccess: () => toast.showMessage(t("entry.deleted")),
	});

	function confirmOverwrite(message: string): Promise<boolean> {
		return requestConfirmation({
			title: t("entry.overwriteTitle"),
			message,
			confirmLabel: t("entry.replaceText"),
			cancelLabel: t("entry.keepText"),
			isDestructive: true,
		});
	}

	return {
		isRotating: rotation.isPending,
		editEntry: () => navigation.navigate("EntryEdit", { entryId }),
		async rotateEntry() {
			rotation.mutate(ocrEdited && (await confirmOverwrite(t("entry.rotateOverwriteMessage"))));
		},
		async rescanText() {
			if (!ocrEdited || (await confirmOverwrite(t("entry.rescanOverwriteMessage"))))
				rescan.mutate();
		},
		async deleteEntry() {
			const isConfirmed = await requestConfirmation({
				title: t("entry.deleteTitle"),
				message: t("entry.deleteMessage"),
				confirmLabel: t("common.delete"),
				isDestructive: true,
			});
			if (!isConfirmed) return;
			// Leaving at once keeps this screen from showing its "not found" state on the way out.
			navigation.goBack();
			deletion.mutate();
		},
	};
}
