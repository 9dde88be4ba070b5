import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { Adjustments, Crop } from "@/domain/adjustments";
import { FALLBACK_CORNERS, isWholePhoto, WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import type { Size } from "@/domain/geometry/quad";
import type { AnalyzedPhoto } from "@/imaging/analyzePhoto";
import { type BoardPreview, previewBoard } from "@/imaging/previewBoard";
import { useAdapters, useServices, useSettings } from "@/stores/appContext";
import { waitForPaint } from "../waitForPaint";

export type DetectionStatus = "detecting" | "found" | "notFound";

/** The fields that may be undefined arrive in their order here, so that the photo shows at once. */
export interface DraftEditor {
	photoUri: string | undefined;
	photoSize: Size | undefined;
	preview: BoardPreview | undefined;
	detectionStatus: DetectionStatus;
	hasFailed: boolean;
	adjustments: Adjustments;
	crop: Crop;
	changeAdjustments(changes: Partial<Adjustments>): void;
	toggleWholePhoto(): void;
	retryLoading(): void;
}

/** The results hold megabytes of pixels: they are neither compared nor kept after the screen. */
const PHOTO_QUERY = { gcTime: 0, structuralSharing: false, throwOnError: false };

function getDetectionStatus(analysis: AnalyzedPhoto | undefined): DetectionStatus {
	if (!analysis) return "detecting";
	return analysis.isBoardFound ? "found" : "notFound";
}

export function useDraftEditor(draftId: string): DraftEditor {
	const { graphics } = useAdapters();
	const { drafts, scans } = useServices();
	const enhanceMode = useSettings((settings) => settings.defaultEnhanceMode);
	const [adjustments, setAdjustments] = useState<Adjustments>(
		() => drafts.getAdjustments(draftId) ?? { corners: null, quarterTurns: 0, enhanceMode },
	);

	const draft = useQuery({
		...PHOTO_QUERY,
		queryKey: ["draft", draftId],
		queryFn: () => drafts.getDraft(draftId),
	});
	const photo = useQuery({
		...PHOTO_QUERY,
		queryKey: ["draft", draftId, "photo"],
		queryFn: () => drafts.loadPhoto(draftId),
	});
	const analysis = useQuery({
		...PHOTO_QUERY,
		queryKey: ["draft", draftId, "analysis"],
		queryFn: () => waitForPaint().then(() => scans.analyzeDraft(draftId)),
		enabled: photo.isSuccess,
	});
	const reducedPhoto = analysis.data?.reducedPhoto;
	const crop = {
		corners: adjustments.corners ?? analysis.data?.suggestedCorners ?? FALLBACK_CORNERS,
		quarterTurns: adjustments.quarterTurns,
	};
	const preview = useQuery({
		...PHOTO_QUERY,
		queryKey: ["draft", draftId, "preview", crop],
		queryFn: reducedPhoto
			? () => waitForPaint().then(() => previewBoard(graphics, reducedPhoto, crop))
			: skipToken,
		placeholderData: keepPreviousData,
	});
	const failedQuery = [draft, photo, analysis].find((query) => query.isError);

	function changeAdjustments(changes: Partial<Adjustments>): void {
		const changedAdjustments = { ...adjustments, ...changes };
		setAdjustments(changedAdjustments);
		drafts.storeAdjustments(draftId, changedAdjustments);
	}

	return {
		photoUri: draft.data?.photoUri,
		photoSize: photo.data && { width: photo.data.width, height: photo.data.height },
		preview: preview.data,
		detectionStatus: getDetectionStatus(analysis.data),
		hasFailed: failedQuery !== undefined,
		adjustments,
		crop,
		changeAdjustments,
		toggleWholePhoto: () =>
			changeAdjustments({ corners: isWholePhoto(crop.corners) ? null : WHOLE_PHOTO_CORNERS }),
		retryLoading: () => failedQuery?.refetch(),
	};
}
