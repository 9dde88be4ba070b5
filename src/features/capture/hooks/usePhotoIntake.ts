import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { CameraHandle } from "@/platform/camera";
import type { Draft } from "@/services/scans/draftService";
import { useAdapters, useServices } from "@/stores/appContext";

const INTAKE_KEY = ["photoIntake"];

/** Both ways in which a photo becomes a draft and opens Adjust. */
export interface PhotoIntake {
	isBusy: boolean;
	error: Error | null;
	takePhoto(camera: CameraHandle): void;
	importPhoto(): void;
}

export function usePhotoIntake(): PhotoIntake {
	const navigation = useNavigation();
	const queryClient = useQueryClient();
	const { photoPicker } = useAdapters();
	const { drafts } = useServices();
	const intake = useMutation({
		mutationKey: INTAKE_KEY,
		mutationFn: (createDraft: () => Promise<Draft | null>) => createDraft(),
		meta: { showsOwnError: true },
	});

	function startIntake(createDraft: () => Promise<Draft | null>): void {
		// `isPending` changes only at the next render, too late for a double tap.
		if (queryClient.isMutating({ mutationKey: INTAKE_KEY }) > 0) return;
		intake.mutate(createDraft, {
			onSuccess: (draft) => draft && navigation.navigate("Adjust", { draftId: draft.id }),
		});
	}

	return {
		isBusy: intake.isPending,
		error: intake.error,
		takePhoto: (camera) => startIntake(async () => drafts.createDraft(await camera.takePhoto())),
		importPhoto: () =>
			startIntake(async () => {
				const uri = await photoPicker.pickPhoto();
				return uri === null ? null : drafts.importDraft(uri);
			}),
	};
}
