import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export function PrivacyScreen(_props: StaticScreenProps<undefined>): ReactElement {
	return <Screen />;
}
