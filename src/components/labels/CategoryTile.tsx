import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme/tokens";
import { ColorDot } from "../ui/ColorDot";
import { ICON_TILE_SIZE } from "../ui/Icon";

/** Appended to `#RRGGBB`: 16% opacity. */
const TINT_ALPHA_HEX = "29";

export function CategoryTile({ colour }: { colour: string }): ReactElement {
	return (
		<View style={[styles.tile, { backgroundColor: `${colour}${TINT_ALPHA_HEX}` }]}>
			<ColorDot color={colour} size={14} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: {
		width: ICON_TILE_SIZE,
		height: ICON_TILE_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.tile,
	},
});
