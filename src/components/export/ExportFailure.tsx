import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageOff from "lucide-react-native/icons/image-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StorageFullError } from "@/domain/errors";
import { MissingImagesError } from "@/services/export/exportJob";
import { ActionStack } from "../ui/ActionStack";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const FAILURES = {
	storageFull: {
		icon: HardDrive,
		titleKey: "common.notEnoughSpace",
		messageKey: "exporting.noSpaceMessage",
		isRetryable: true,
	},
	missingImages: {
		icon: ImageOff,
		titleKey: "common.imageMissing",
		messageKey: "exporting.noImagesMessage",
		isRetryable: false,
	},
	unexpected: {
		icon: TriangleAlert,
		titleKey: "exporting.failed",
		messageKey: "exporting.failedMessage",
		isRetryable: true,
	},
} as const;

function classifyError(error: Error): keyof typeof FAILURES {
	if (error instanceof StorageFullError) return "storageFull";
	return error instanceof MissingImagesError ? "missingImages" : "unexpected";
}

interface ExportFailureProps {
	error: Error;
	onRetry: () => void;
	onBack: () => void;
}

export function ExportFailure({ error, onRetry, onBack }: ExportFailureProps): ReactElement {
	const { t } = useTranslation();
	const { icon, titleKey, messageKey, isRetryable } = FAILURES[classifyError(error)];
	return (
		<>
			<Notice icon={icon} iconColor="danger" title={t(titleKey)} message={t(messageKey)} />
			<ActionStack>
				{isRetryable && <Button label={t("common.tryAgain")} onPress={onRetry} />}
				<Button
					variant={isRetryable ? "secondary" : "primary"}
					label={t("exporting.chooseFormat")}
					onPress={onBack}
				/>
			</ActionStack>
		</>
	);
}
