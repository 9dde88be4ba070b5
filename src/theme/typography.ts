import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import type { TextStyle } from "react-native";

export const FONT_FILES = {
	Geist_400Regular,
	Geist_500Medium,
	Geist_600SemiBold,
	GeistMono_400Regular,
};

const REGULAR = "Geist_400Regular";
const MEDIUM = "Geist_500Medium";
const SEMIBOLD = "Geist_600SemiBold";
const MONO = "GeistMono_400Regular";

export const TEXT_VARIANTS = {
	screenTitle: { fontFamily: SEMIBOLD, fontSize: 34, lineHeight: 40, letterSpacing: -1.02 },
	heading: { fontFamily: SEMIBOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.48 },
	subheading: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
	row: { fontFamily: REGULAR, fontSize: 16, lineHeight: 21 },
	rowStrong: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 21 },
	body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
	bodyStrong: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 20 },
	small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
	smallStrong: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19 },
	caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
	captionStrong: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
	cameraLabel: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
	barLabel: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
	label: {
		fontFamily: MONO,
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 0.88,
		textTransform: "uppercase",
	},
	metadata: {
		fontFamily: MONO,
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 0.3,
		textTransform: "uppercase",
	},
	mono: { fontFamily: MONO, fontSize: 11, lineHeight: 15 },
	monoLarge: { fontFamily: MONO, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text follows the system's size up to 200%, which is what WCAG 1.4.4 asks for. */
export const MAX_FONT_SCALE = 2;

/** Variants that are already large, sit in a bar or would cover the photo grow less. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
	screenTitle: 1.3,
	heading: 1.5,
	cameraLabel: 1.3,
	barLabel: 1.2,
	metadata: 1.4,
};
