import { z } from "zod";
import type { DeviceAdapters } from "@/platform/deviceAdapters";

/** The preview's URL parameters, described in docs/development.md. */
export const previewOptionsSchema = z.object({
	scenario: z
		.enum(["sample", "empty", "large", "extreme", "cameraDenied", "offline", "storageFull"])
		.default("sample"),
	boardCount: z.coerce.number<number>().int().min(0).optional(),
	camera: z.enum(["standIn", "real"]).default("standIn"),
	apiUrl: z.url().default("http://localhost:3000"),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;

declare global {
	interface Window {
		/** Set when the app starts. Replace a method to make that capability hang or fail. */
		adapters: DeviceAdapters;
		/** Called, if a test has defined it, before the app receives the adapters. */
		configureAdapters?: (adapters: DeviceAdapters) => void;
	}
}
