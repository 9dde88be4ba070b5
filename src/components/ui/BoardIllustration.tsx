import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/themeContext";
import { BOARD_COLORS } from "@/theme/tokens";

const BOARD_WIDTH = 208;
const BOARD_HEIGHT = 158;

/** The app's mark: a board with three marker strokes. */
export function BoardIllustration(): ReactElement {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	return (
		<View aria-hidden style={styles.illustration}>
			<Svg width={BOARD_WIDTH} height={BOARD_HEIGHT} style={styles.outline}>
				<Rect
					x={1}
					y={1}
					width={BOARD_WIDTH - 2}
					height={BOARD_HEIGHT - 2}
					rx={20}
					fill="none"
					stroke={colors.borderStrong}
					strokeDasharray="3 3"
					opacity={0.6}
				/>
			</Svg>
			<View style={styles.board}>
				<Svg width={BOARD_WIDTH} height={BOARD_HEIGHT}>
					<G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
						<Path
							d="M35 58c6-14 12-20 16-18s-5 20 0 21 12-18 18-17 4 17 12 17 14-10 24-11c7-1 13 1 19 3"
							stroke={BOARD_COLORS.blueMarker}
						/>
						<Path d="M36 91c40-4 86-6 132-6" stroke={BOARD_COLORS.ink} />
						<Path d="M36 119c24-3 48-4 74-4" stroke={BOARD_COLORS.orangeMarker} />
					</G>
				</Svg>
			</View>
		</View>
	);
}

const themedStyles = createThemedStyles(({ shadows }) => ({
	illustration: { width: BOARD_WIDTH, height: BOARD_HEIGHT, marginVertical: 12 },
	outline: { position: "absolute", transform: [{ rotate: "8deg" }] },
	board: {
		borderRadius: 20,
		backgroundColor: BOARD_COLORS.surface,
		boxShadow: shadows.card,
		transform: [{ rotate: "-5deg" }],
	},
}));
