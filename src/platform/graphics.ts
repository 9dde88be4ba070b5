import type * as SkiaModule from "@shopify/react-native-skia";

/** Skia's API and enums: native on the phone, CanvasKit in the preview and under Node. */
export type Graphics = Pick<
	typeof SkiaModule,
	| "Skia"
	| "AlphaType"
	| "BlendMode"
	| "ColorType"
	| "FilterMode"
	| "ImageFormat"
	| "MipmapMode"
	| "PaintStyle"
	| "StrokeCap"
	| "StrokeJoin"
	| "TextAlign"
	| "TextDirection"
	| "TileMode"
>;
