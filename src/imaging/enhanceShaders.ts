import type { EnhanceMode } from "@/domain/models";

/** Dividing by the wiped board's colour removes shadows and the colour cast. */
const REFLECTANCE = `
uniform shader photo;
uniform shader background;

// Limits the gain, so that a dark surface and its noise are not lifted to white.
const half MIN_BACKGROUND = 0.25;

half3 getReflectance(float2 position) {
	half4 color = photo.eval(position);
	half3 colorOnWhite = color.rgb + (1.0 - color.a);
	return min(colorOnWhite / max(background.eval(position).rgb, MIN_BACKGROUND), 1.0);
}`;

/** One factor scales the ink in all three channels, which keeps its hue. */
const WHITEBOARD = `${REFLECTANCE}
// Ink density up to NOISE_DENSITY is noise or smudge. From FAINT_INK_DENSITY it gets the full gain.
const half NOISE_DENSITY = 0.05;
const half FAINT_INK_DENSITY = 0.17;
const half INK_GAIN = 1.6;

half4 main(float2 position) {
	half3 ink = 1.0 - getReflectance(position);
	half density = max(max(ink.r, ink.g), max(ink.b, NOISE_DENSITY));
	half gain = INK_GAIN * smoothstep(NOISE_DENSITY, FAINT_INK_DENSITY, density);
	return half4(1.0 - ink * min(gain, 1.0 / density), 1.0);
}`;

/** Evenly lit, with every faint mark kept. */
const GREYSCALE = `${REFLECTANCE}
const half3 LUMA_WEIGHTS = half3(0.299, 0.587, 0.114);
const half BOARD_GREY = 0.95;

half4 main(float2 position) {
	half luma = dot(getReflectance(position), LUMA_WEIGHTS);
	// Squaring darkens the ink and leaves the board as it is.
	return half4(half3(BOARD_GREY * luma * luma), 1.0);
}`;

/** SkSL. Both children are in the output's coordinates. */
export const SHADER_SOURCE_BY_MODE = {
	whiteboard: WHITEBOARD,
	greyscale: GREYSCALE,
} satisfies Record<Exclude<EnhanceMode, "original">, string>;
