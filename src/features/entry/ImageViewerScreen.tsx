import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export function ImageViewerScreen(
	_props: StaticScreenProps<{ entryId: string; searchText?: string }>,
): ReactElement {
	return <Screen />;
}
