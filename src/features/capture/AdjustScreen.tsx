import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export function AdjustScreen(_props: StaticScreenProps<{ draftId: string }>): ReactElement {
	return <Screen />;
}
