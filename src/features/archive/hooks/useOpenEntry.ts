import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { useArchiveView, useRecents } from "@/stores/appContext";

/** Returns a function that opens an entry within the list that Archive shows at that moment. */
export function useOpenEntry(): (entryId: string) => void {
	const navigation = useNavigation();
	const getQuery = useArchiveView((view) => view.getQuery);
	const recordSearch = useRecents((recents) => recents.recordSearch);
	return (entryId) => {
		const query = getQuery();
		Keyboard.dismiss();
		recordSearch(query.text);
		navigation.navigate("EntryDetail", { entryId, query });
	};
}
