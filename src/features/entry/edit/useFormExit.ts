import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useDiscardConfirmation } from "@/components/ui/useDiscardConfirmation";
import type { EntryForm } from "./useEntryForm";

interface FormExit {
	isSaving: boolean;
	saveAndNavigate(action: NavigationAction): void;
}

/** The two ways out of the form: saving it, or confirming that its changes are discarded. */
export function useFormExit({ hasChanges, saveChanges }: EntryForm): FormExit {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirmDiscard = useDiscardConfirmation(t("entry.discardMessage"));
	const saving = useMutation({
		async mutationFn(action: NavigationAction) {
			await saveChanges();
			return action;
		},
	});
	const actionAfterSave = saving.data;

	usePreventRemove(hasChanges && !actionAfterSave, async ({ data }) => {
		if (await confirmDiscard()) navigation.dispatch(data.action);
	});

	// An effect rather than `onSuccess`: the guard above is only lifted by the next render.
	useEffect(() => {
		if (!actionAfterSave) return;
		Keyboard.dismiss();
		navigation.dispatch(actionAfterSave);
	}, [navigation, actionAfterSave]);

	return { isSaving: saving.isPending, saveAndNavigate: saving.mutate };
}
