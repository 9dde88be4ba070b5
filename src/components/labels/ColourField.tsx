import Check from "lucide-react-native/icons/check";
import Palette from "lucide-react-native/icons/palette";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import { CATEGORY_COLOUR_PRESETS } from "@/domain/categoryColours";
import { RADII, SIZES } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Section } from "../ui/Section";
import { Touchable } from "../ui/Touchable";

interface ColourFieldProps {
	/** `#RRGGBB`. */
	value: string;
	onChange: (colour: string) => void;
}

export function ColourField({ value, onChange }: ColourFieldProps): ReactElement {
	const { t } = useTranslation();
	const colourNames = t("labels.colourNames", { returnObjects: true });
	const [isPickerOpen, setIsPickerOpen] = useState(
		() => !CATEGORY_COLOUR_PRESETS.some((preset) => preset === value),
	);

	return (
		<Section
			label={t("labels.colour")}
			accessory={
				!isPickerOpen && (
					<Button
						label={t("labels.customColourShort")}
						aria-label={t("labels.customColour")}
						variant="link"
						icon={Palette}
						onPress={() => setIsPickerOpen(true)}
					/>
				)
			}
		>
			<View role="radiogroup" aria-label={t("labels.colour")} style={styles.swatches}>
				{CATEGORY_COLOUR_PRESETS.map((preset, index) => (
					<Touchable
						key={preset}
						role="radio"
						aria-label={colourNames[index]}
						aria-checked={preset === value}
						haptic="selection"
						onPress={() => onChange(preset)}
						style={styles.swatchTarget}
					>
						<View style={[styles.swatch, { backgroundColor: preset }]}>
							{preset === value && (
								<Icon icon={Check} size={18} color="onAccent" strokeWidth={2.5} />
							)}
						</View>
					</Touchable>
				))}
			</View>
			{isPickerOpen && (
				<ColorPicker
					value={value}
					thumbSize={28}
					sliderThickness={28}
					boundedThumb
					onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toUpperCase())}
					style={styles.picker}
				>
					<Panel1 style={styles.panel} />
					<HueSlider style={styles.slider} />
				</ColorPicker>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	swatches: { flexDirection: "row", flexWrap: "wrap" },
	swatchTarget: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	swatch: {
		width: SIZES.chip,
		height: SIZES.chip,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
	},
	picker: { gap: 14 },
	panel: { height: 140, borderRadius: RADII.control },
	slider: { borderRadius: RADII.round },
});
