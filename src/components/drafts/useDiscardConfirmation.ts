import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "@/stores/appContext";
import { useConfirmation } from "../ui/OverlayProvider";

/** Returns a function that asks, then deletes the draft and calls `onDiscarded`. */
export function useDiscardConfirmation(): (draftId: string, onDiscarded: () => void) => void {
	const { t } = useTranslation();
	const { drafts } = useServices();
	const requestConfirmation = useConfirmation();
	const discarding = useMutation({ mutationFn: (draftId: string) => drafts.discardDraft(draftId) });

	return async (draftId, onDiscarded) => {
		const isConfirmed = await requestConfirmation({
			title: t("capture.draft.discardTitle"),
			message: t("capture.draft.discardMessage"),
			confirmLabel: t("capture.draft.discard"),
			cancelLabel: t("capture.draft.keep"),
			isDestructive: true,
		});
		if (isConfirmed) discarding.mutate(draftId, { onSuccess: onDiscarded });
	};
}
