import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { DraftPhoto } from "@/components/drafts/DraftPhoto";
import type { Crop } from "@/domain/adjustments";
import { WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import type { Quad } from "@/domain/geometry/quad";
import { BOARD_COLORS, CAMERA_COLORS } from "@/theme/tokens";
import { useCropMotion } from "../hooks/useCropMotion";
import { getRotationScale, mapToStage, type StageLayout } from "../stageGeometry";
import { CornerHandle } from "./CornerHandle";
import { Magnifier } from "./Magnifier";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CORNER_INDEXES = [0, 1, 2, 3];

function formatOutline(layout: StageLayout, quarterTurns: number, corners: Quad): string {
	"worklet";
	const points = corners.map((corner) => mapToStage(layout, quarterTurns, corner));
	return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;
}

interface CropEditorProps {
	photoUri: string;
	crop: Crop;
	layout: StageLayout;
	/** False until the photo's proportions are known. Meanwhile the photo is shown alone. */
	isEditable: boolean;
	onChange: (corners: Quad) => void;
}

export function CropEditor({
	photoUri,
	crop,
	layout,
	isEditable,
	onChange,
}: CropEditorProps): ReactElement {
	const motion = useCropMotion(crop);
	const { corners, quarterTurns } = motion;

	const photoStyle = useAnimatedStyle(() => ({
		transform: [
			{ rotate: `${quarterTurns.get() * 90}deg` },
			{ scale: getRotationScale(layout, quarterTurns.get()) },
		],
	}));
	const outlineProps = useAnimatedProps(() => ({
		d: formatOutline(layout, quarterTurns.get(), corners.get()),
	}));
	const shadeProps = useAnimatedProps(() => ({
		d:
			formatOutline(layout, quarterTurns.get(), WHOLE_PHOTO_CORNERS) +
			formatOutline(layout, quarterTurns.get(), corners.get()),
	}));

	return (
		<>
			<Animated.View style={[layout.photoSize, photoStyle]}>
				{isEditable && <View style={styles.backing} />}
				<DraftPhoto uri={photoUri} />
			</Animated.View>
			{isEditable && (
				<View style={StyleSheet.absoluteFill}>
					<Svg aria-hidden {...layout.size}>
						<AnimatedPath
							animatedProps={shadeProps}
							fill={CAMERA_COLORS.shade}
							fillRule="evenodd"
						/>
						<AnimatedPath
							animatedProps={outlineProps}
							fill="none"
							stroke={CAMERA_COLORS.cropOutline}
							strokeWidth={2.5}
							strokeLinejoin="round"
						/>
					</Svg>
					{CORNER_INDEXES.map((index) => (
						<CornerHandle key={index} {...{ index, crop, layout, motion, onChange }} />
					))}
					<Magnifier photoUri={photoUri} layout={layout} motion={motion} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	/** Transparency is saved on white. The margin keeps the white from showing as a fringe. */
	backing: { flex: 1, margin: 1, backgroundColor: BOARD_COLORS.surface },
});
