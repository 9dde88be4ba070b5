const LIGHT_COLORS = {
	background: "#F7F6F3",
	surface: "#FFFFFF",
	surfaceSecondary: "#ECEBE6",
	border: "#E3E2DD",
	/** Outlines that carry meaning, such as an unticked box. */
	borderStrong: "#8B8C92",
	textPrimary: "#111216",
	textSecondary: "#64656C",
	/** A fill under `onAccent` text. Accent-coloured text uses `accentText`. */
	accent: "#2350E0",
	accentText: "#2350E0",
	onAccent: "#FFFFFF",
	danger: "#C2301F",
	success: "#16805A",
	warning: "#9A5B00",
	searchHighlight: "#FFE480",
	scrim: "rgba(17, 18, 22, 0.4)",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
	background: "#1A1B1E",
	surface: "#25262A",
	surfaceSecondary: "#121315",
	border: "#37383D",
	borderStrong: "#7A7B83",
	textPrimary: "#F2F1ED",
	textSecondary: "#A0A1A8",
	accent: "#4569F0",
	accentText: "#8FA6FF",
	onAccent: "#FFFFFF",
	danger: "#FF7566",
	success: "#5FC48E",
	warning: "#F0B45A",
	searchHighlight: "#6B5A12",
	scrim: "rgba(0, 0, 0, 0.62)",
};

/** Scans sit on white in both themes, so whatever is drawn on one uses the light palette. */
export const BOARD_COLORS = {
	surface: LIGHT_COLORS.surface,
	ink: LIGHT_COLORS.textPrimary,
	fadedInk: LIGHT_COLORS.textSecondary,
	blueMarker: LIGHT_COLORS.accent,
	orangeMarker: "#D9822B",
	highlight: "rgba(255, 208, 20, 0.42)",
};

/** What is drawn around and over the camera's picture and a photo, which can be any colour. */
export const CAMERA_COLORS = {
	background: "#0B0B0D",
	foreground: "#FFFFFF",
	shade: "rgba(0, 0, 0, 0.42)",
	pill: "rgba(11, 11, 13, 0.78)",
	cropOutline: "#6F8DFF",
	handleHalo: "rgba(111, 141, 255, 0.38)",
};

export type ColorScheme = "light" | "dark";

export interface Theme {
	scheme: ColorScheme;
	colors: Record<ColorName, string>;
	/** Values for the `boxShadow` style. */
	shadows: Record<"control" | "card" | "floating" | "accent", string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
	light: {
		scheme: "light",
		colors: LIGHT_COLORS,
		shadows: {
			control: "0px 1px 4px rgba(17, 18, 22, 0.12)",
			card: "0px 1px 2px rgba(17, 18, 22, 0.05), 0px 6px 16px rgba(17, 18, 22, 0.06)",
			floating: "0px 10px 28px rgba(17, 18, 22, 0.16)",
			accent: "0px 8px 20px rgba(35, 80, 224, 0.32)",
		},
	},
	dark: {
		scheme: "dark",
		colors: DARK_COLORS,
		shadows: {
			control: "0px 1px 4px rgba(0, 0, 0, 0.4)",
			card: "0px 6px 16px rgba(0, 0, 0, 0.32)",
			floating: "0px 10px 28px rgba(0, 0, 0, 0.55)",
			accent: "0px 8px 20px rgba(0, 0, 0, 0.45)",
		},
	},
};

export const RADII = { tag: 8, tile: 11, control: 16, card: 18, sheet: 28, round: 999 } as const;

export const SPACING = { gutter: 16, titleGutter: 20, section: 22 } as const;

export const SIZES = {
	touchTarget: 44,
	iconButton: 46,
	primaryButton: 56,
	control: 50,
	chip: 36,
	bottomBar: 64,
	/** Forms, lists and sheets stop growing here on a tablet. */
	contentMaxWidth: 640,
} as const;
