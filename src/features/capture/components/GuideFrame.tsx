import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/ui/Text";
import type { Size } from "@/domain/geometry/quad";
import { CAMERA_COLORS, RADII } from "@/theme/tokens";

const FRAME_WIDTH_FRACTION = 0.88;
const BOARD_ASPECT_RATIO = 4 / 3;
const RADIUS = 16;
const BRACKET_LENGTH = 42;

/** Shades the viewfinder outside a board-shaped opening. */
export function GuideFrame({ width, height }: Size): ReactElement {
	const { t } = useTranslation();
	const left = (width * (1 - FRAME_WIDTH_FRACTION)) / 2;
	const top = (height - (width * FRAME_WIDTH_FRACTION) / BOARD_ASPECT_RATIO) / 2;
	const [right, bottom] = [width - left, height - top];
	const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
	const brackets = [
		`${left} ${top + BRACKET_LENGTH}V${top + RADIUS}${arc} ${left + RADIUS} ${top}h${BRACKET_LENGTH - RADIUS}`,
		`${right - BRACKET_LENGTH} ${top}H${right - RADIUS}${arc} ${right} ${top + RADIUS}v${BRACKET_LENGTH - RADIUS}`,
		`${right} ${bottom - BRACKET_LENGTH}V${bottom - RADIUS}${arc} ${right - RADIUS} ${bottom}h${RADIUS - BRACKET_LENGTH}`,
		`${left + BRACKET_LENGTH} ${bottom}H${left + RADIUS}${arc} ${left} ${bottom - RADIUS}v${RADIUS - BRACKET_LENGTH}`,
	];

	return (
		<View style={StyleSheet.absoluteFill}>
			<Svg aria-hidden width={width} height={height}>
				<Path
					d={`M0 0H${width}V${height}H0ZM${brackets.join("L")}Z`}
					fill={CAMERA_COLORS.shade}
					fillRule="evenodd"
				/>
				<Path
					d={`M${brackets.join("M")}`}
					fill="none"
					stroke={CAMERA_COLORS.foreground}
					strokeWidth={3.5}
					strokeLinecap="round"
				/>
			</Svg>
			<View style={[styles.caption, { minHeight: top }]}>
				<Text variant="cameraLabel" style={styles.pill}>
					{t("capture.guide")}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	caption: {
		position: "absolute",
		bottom: 0,
		left: 0,
		right: 0,
		alignItems: "center",
		justifyContent: "center",
	},
	pill: {
		overflow: "hidden",
		paddingHorizontal: 12,
		paddingVertical: 8,
		borderRadius: RADII.card,
		backgroundColor: CAMERA_COLORS.pill,
		textAlign: "center",
	},
});
