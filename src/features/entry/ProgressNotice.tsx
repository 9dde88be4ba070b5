import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ICON_TILE_SIZE } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Spinner } from "@/components/ui/Spinner";

export function ProgressNotice(props: { title: string; message: string }): ReactElement {
	return (
		<Notice
			{...props}
			leading={
				<View style={styles.spinner}>
					<Spinner color="accentText" />
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	spinner: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, justifyContent: "center" },
});
