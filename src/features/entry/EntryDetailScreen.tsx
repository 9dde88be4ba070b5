import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, screenStyles } from "@/components/ui/Screen";
import type { ArchiveQuery } from "@/domain/archiveQuery";
import type { EntryDetail } from "@/domain/models";
import { useRecents } from "@/stores/appContext";
import { SPACING } from "@/theme/tokens";
import { AiPanel } from "./ai/AiPanel";
import { EntryHeader } from "./detail/EntryHeader";
import { EntryHeading } from "./detail/EntryHeading";
import { EntryImage } from "./detail/EntryImage";
import { ListStepper } from "./detail/ListStepper";
import { RecognizedTextSection } from "./detail/RecognizedTextSection";
import { useEntryActions } from "./detail/useEntryActions";
import { EntryFallback } from "./EntryFallback";
import { useEntry } from "./useEntry";

export function EntryDetailScreen({
	route,
}: StaticScreenProps<{ entryId: string; query?: ArchiveQuery }>): ReactElement {
	const { entryId, query } = route.params;
	const navigation = useNavigation();
	const paddingBottom = useSafeAreaInsets().bottom;
	const entry = useEntry(entryId);
	if (!entry) return <EntryFallback isLoading={entry === undefined} />;

	return (
		<Screen style={{ paddingBottom }}>
			<EntryContent key={entry.id} entry={entry} searchText={query?.text ?? ""} />
			{query && (
				<ListStepper
					query={query}
					entryId={entry.id}
					onStep={(id) => navigation.dispatch(CommonActions.setParams({ entryId: id }))}
				/>
			)}
		</Screen>
	);
}

interface EntryContentProps {
	entry: EntryDetail;
	searchText: string;
}

function EntryContent({ entry, searchText }: EntryContentProps): ReactElement {
	const actions = useEntryActions(entry);
	const recordOpenedEntry = useRecents((recents) => recents.recordOpenedEntry);

	useEffect(() => {
		recordOpenedEntry(entry.id);
	}, [recordOpenedEntry, entry.id]);

	return (
		<>
			<EntryHeader entry={entry} actions={actions} />
			<ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
				<EntryImage
					key={entry.imagePath}
					entry={entry}
					searchText={searchText}
					isRotating={actions.isRotating}
				/>
				<EntryHeading entry={entry} searchText={searchText} />
				<RecognizedTextSection entry={entry} searchText={searchText} actions={actions} />
				<AiPanel entryId={entry.id} />
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({ content: { paddingTop: 2, paddingBottom: SPACING.section } });
