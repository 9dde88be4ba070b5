import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";

interface LabelRowProps {
	name: string;
	entryCount: number;
	leading: ReactNode;
	onPress: () => void;
	onShowOptions: () => void;
}

/** A category or a tag, with its scan count and its options button. */
export function LabelRow({
	name,
	entryCount,
	onShowOptions,
	...props
}: LabelRowProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Row
			{...props}
			title={name}
			subtitle={t("common.scanCount", { count: entryCount })}
			action={
				<IconButton
					icon={Ellipsis}
					label={t("organise.showOptions", { name })}
					variant="plain"
					onPress={onShowOptions}
				/>
			}
		/>
	);
}
