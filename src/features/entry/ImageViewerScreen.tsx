import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Screen } from "@/components/ui/Screen";
import type { Size } from "@/domain/geometry/quad";
import { ColorSchemeContext } from "@/theme/themeContext";
import { EntryFallback } from "./EntryFallback";
import { useEntry } from "./useEntry";
import { ZoomableScan } from "./viewer/ZoomableScan";

export function ImageViewerScreen({
	route,
}: StaticScreenProps<{ entryId: string; searchText?: string }>): ReactElement {
	const { entryId, searchText = "" } = route.params;
	const navigation = useNavigation();
	const entry = useEntry(entryId);
	const [viewport, setViewport] = useState<Size>();

	return (
		<ColorSchemeContext value="dark">
			<StatusBar style="light" />
			{entry ? (
				<Screen>
					<NavigationHeader title={entry.title} exit="close" onExit={navigation.goBack} />
					<View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.body}>
						{viewport && (
							<ZoomableScan
								// A new viewport size resets the zoom, whose offsets no longer fit.
								key={`${viewport.width}x${viewport.height}`}
								entry={entry}
								searchText={searchText}
								viewport={viewport}
							/>
						)}
					</View>
				</Screen>
			) : (
				<EntryFallback isLoading={entry === undefined} />
			)}
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({ body: { flex: 1 } });
