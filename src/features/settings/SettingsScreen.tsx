import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export function SettingsScreen(_props: StaticScreenProps<undefined>): ReactElement {
	return <Screen />;
}
