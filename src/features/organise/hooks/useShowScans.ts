import { useNavigation } from "@react-navigation/native";
import type { ArchiveFilter } from "@/domain/archiveQuery";
import { useArchiveView } from "@/stores/appContext";

/** Returns a function that opens the Archive tab under a filter. */
export function useShowScans(): (filter?: Partial<ArchiveFilter>) => void {
	const navigation = useNavigation();
	const showGrid = useArchiveView((view) => view.showGrid);
	return (filter) => {
		showGrid(filter);
		navigation.navigate("Tabs", { screen: "Archive" });
	};
}
