import { useTranslation } from "react-i18next";
import { useConfirmation } from "./OverlayProvider";

/** Returns a function that asks whether to discard unsaved changes. `message` says what is lost. */
export function useDiscardConfirmation(message: string): () => Promise<boolean> {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	return () =>
		requestConfirmation({
			title: t("common.discardTitle"),
			message,
			confirmLabel: t("common.discard"),
			cancelLabel: t("common.keepEditing"),
			isDestructive: true,
		});
}
