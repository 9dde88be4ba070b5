export const CATEGORY_COLOUR_PRESETS = [
	"#2350E0",
	"#16805A",
	"#D9822B",
	"#8348D6",
	"#D6336C",
	"#0E8A9C",
	"#C2301F",
	"#6B6D76",
] as const;

/** Returns the first unused preset, and cycles through the presets once all are in use. */
export function suggestCategoryColour(usedColours: readonly string[]): string {
	return (
		CATEGORY_COLOUR_PRESETS.find((preset) => !usedColours.includes(preset)) ??
		CATEGORY_COLOUR_PRESETS[usedColours.length % CATEGORY_COLOUR_PRESETS.length]
	);
}
