import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { CopyButton } from "../CopyButton";

interface SummarySectionProps extends PropsWithChildren {
	summaryText: string | null;
}

/** Its children, the state of a request, go below the stored summary. */
export function SummarySection({ summaryText, children }: SummarySectionProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Section
			label={t("ai.summary.label")}
			accessory={
				summaryText !== null && <CopyButton label={t("ai.summary.copy")} text={summaryText} />
			}
		>
			{summaryText !== null && (
				<Card>
					<Text selectable>{summaryText}</Text>
				</Card>
			)}
			{children}
		</Section>
	);
}
