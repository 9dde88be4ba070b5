import type { EnhanceMode } from "@/domain/models";

/** Dividing the photo, on white, by the wiped board's colour removes shadows and the colour cast. */
const REFLECTANCE = `
	half4 color = photo.eval(position);
	half3 reflectance = (color.rgb + (1.0 - color.a)) / background.eval(position).rgb;`;

const WHITEBOARD = `
// Anything lighter than this is noise or a smudge.
const half WHITE_POINT = 0.96;
// Ink of this density becomes fully saturated.
const half FULL_DENSITY = 0.54;

half4 main(float2 position) {${REFLECTANCE}
	half3 ink = max(WHITE_POINT - reflectance, 0.0);
	// One divisor for all three channels keeps the hue of pale and of dark ink.
	return half4(1.0 - ink / max(max(ink.r, ink.g), max(ink.b, FULL_DENSITY)), 1.0);
}`;

/** Evenly lit, with every faint mark kept. */
const GREYSCALE = `
const half3 LUMA_WEIGHTS = half3(0.299, 0.587, 0.114);
const half BOARD_GREY = 0.95;

half4 main(float2 position) {${REFLECTANCE}
	half luma = min(dot(reflectance, LUMA_WEIGHTS), 1.0);
	// Squaring darkens the ink and leaves the board as it is.
	return half4(half3(BOARD_GREY * luma * luma), 1.0);
}`;

/** Both are in the output's coordinates. No channel of `background` may be 0. */
const CHILDREN = "uniform shader photo; uniform shader background;";

/** In SkSL. */
export const SHADER_SOURCE_BY_MODE = {
	whiteboard: CHILDREN + WHITEBOARD,
	greyscale: CHILDREN + GREYSCALE,
} satisfies Record<Exclude<EnhanceMode, "original">, string>;
