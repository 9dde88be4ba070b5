import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useDiscardConfirmation } from "@/components/drafts/useDiscardConfirmation";
import type { Adjustments } from "@/domain/adjustments";
import { StorageFullError } from "@/domain/errors";
import { useAdapters, useArchiveView, useServices } from "@/stores/appContext";
import { waitForPaint } from "../waitForPaint";

interface DraftSaving {
	isSaving: boolean;
	saveError: Error | null;
	saveScan(adjustments: Adjustments): void;
}

/** Saves the draft and opens Entry edit. While `isGuarded`, leaving unsaved asks to discard it. */
export function useDraftSaving(draftId: string, isGuarded: boolean): DraftSaving {
	const navigation = useNavigation();
	const { haptics } = useAdapters();
	const { scans } = useServices();
	const showGrid = useArchiveView((view) => view.showGrid);
	const confirmDiscard = useDiscardConfirmation();
	const saving = useMutation({
		mutationFn: (adjustments: Adjustments) =>
			waitForPaint().then(() => scans.saveScan(draftId, adjustments)),
		meta: { showsOwnError: true },
	});

	function openSavedEntry(): void {
		haptics.playEffect("success");
		showGrid();
		navigation.dispatch(({ routes: [tabsRoute] }) =>
			CommonActions.reset({
				index: 1,
				routes: [
					{ key: tabsRoute.key, name: tabsRoute.name, params: { screen: "Archive" } },
					{ name: "EntryEdit", params: { entryId: draftId, isNewScan: true } },
				],
			}),
		);
	}

	usePreventRemove(isGuarded, ({ data: { action } }) => {
		const leaveScreen = (): void => navigation.dispatch(action);
		// Only `openSavedEntry` resets the stack. On a full disk the user leaves to free space.
		if (action.type === "RESET" || saving.error instanceof StorageFullError) leaveScreen();
		else if (!saving.isPending) confirmDiscard(draftId, leaveScreen);
	});

	return {
		isSaving: saving.isPending,
		saveError: saving.error,
		saveScan: (adjustments) => saving.mutate(adjustments, { onSuccess: openSavedEntry }),
	};
}
