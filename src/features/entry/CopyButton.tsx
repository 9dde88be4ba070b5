import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useAdapters } from "@/stores/appContext";

interface CopyButtonProps {
	/** Names what is copied, for screen readers. */
	label: string;
	text: string;
}

export function CopyButton({ label, text }: CopyButtonProps): ReactElement {
	const { t } = useTranslation();
	const { clipboard, toast } = useAdapters();
	const copying = useMutation({
		mutationFn: () => clipboard.copyText(text),
		onSuccess: () => toast.showMessage(t("common.copied")),
	});
	return (
		<Button
			label={t("common.copy")}
			aria-label={label}
			variant="link"
			icon={Copy}
			onPress={copying.mutate}
		/>
	);
}
