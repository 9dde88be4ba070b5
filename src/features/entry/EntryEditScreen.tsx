import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export function EntryEditScreen(
	_props: StaticScreenProps<{ entryId: string; isNewScan?: boolean }>,
): ReactElement {
	return <Screen />;
}
