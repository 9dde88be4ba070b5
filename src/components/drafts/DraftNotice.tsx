import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatShortDateTime } from "@/i18n/formatDate";
import { useServices } from "@/stores/appContext";
import { RADII, SIZES } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { DraftPhoto } from "./DraftPhoto";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/** Offers the newest photo that was taken but never saved. Renders nothing without one. */
export function DraftNotice(): ReactElement | null {
	// Drafts are files, so no commit refetches them: each return to the screen lists them afresh.
	return useIsFocused() ? <NewestDraftNotice /> : null;
}

function NewestDraftNotice(): ReactElement | null {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { drafts } = useServices();
	const confirmDiscard = useDiscardConfirmation();
	const { data: unsavedDrafts = [], refetch } = useQuery({
		queryKey: ["drafts"],
		queryFn: () => drafts.listDrafts(),
		gcTime: 0,
		throwOnError: false,
	});
	const draft = unsavedDrafts.at(0);
	if (!draft) return null;

	return (
		<Notice
			leading={<DraftPhoto uri={draft.photoUri} contentFit="cover" style={styles.thumbnail} />}
			title={t("capture.draft.title", { count: unsavedDrafts.length })}
			message={formatShortDateTime(draft.createdAt)}
		>
			<Button
				label={t("capture.draft.resume")}
				variant="link"
				onPress={() => navigation.navigate("Adjust", { draftId: draft.id })}
			/>
			<IconButton
				icon={Trash}
				label={t("capture.draft.discardPhoto")}
				variant="plain"
				onPress={() => confirmDiscard(draft.id, refetch)}
			/>
		</Notice>
	);
}

const styles = StyleSheet.create({
	thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.tile },
});
