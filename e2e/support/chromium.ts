import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

/** One JPEG frame: a board on a desk that reads "buy milk", "call plumber", "pay rent". */
const CAMERA_VIDEO_PATH = path.join(__dirname, "board.mjpeg");

/** The same frame as a photo, for a file chooser's `setFiles`. */
export const BOARD_PHOTO = {
	name: "board.jpg",
	mimeType: "image/jpeg",
	buffer: readFileSync(CAMERA_VIDEO_PATH),
};

function findChromium(): string {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		(process.env.PATH ?? "")
			.split(path.delimiter)
			.flatMap((directory: string) =>
				["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
			)
			.find(existsSync);
	if (!executablePath)
		throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
	return executablePath;
}

export const chromiumLaunchOptions: LaunchOptions = {
	executablePath: findChromium(),
	args: [
		"--disable-gpu",
		"--disable-quic",
		"--no-first-run",
		"--disable-background-networking",
		"--disable-component-update",
		"--disable-sync",
		"--use-fake-device-for-media-stream",
		`--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
	],
};
