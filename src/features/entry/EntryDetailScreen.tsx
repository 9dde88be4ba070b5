import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";
import type { ArchiveQuery } from "@/domain/archiveQuery";
export function EntryDetailScreen(
	_props: StaticScreenProps<{ entryId: string; query?: ArchiveQuery }>,
): ReactElement {
	return <Screen />;
}
