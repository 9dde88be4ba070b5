export async function fetchBlob(uri: string): Promise<Blob> {
	const response = await fetch(uri);
	if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
	return response.blob();
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
	return new Uint8Array(await blob.arrayBuffer());
}

export function createBlob(bytes: Uint8Array, type?: string): Blob {
	return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
	const canvas = Object.assign(document.createElement("canvas"), { width, height });
	// `willReadFrequently` keeps the canvas off the GPU, which headless Chromium emulates slowly.
	const context = canvas.getContext("2d", { willReadFrequently: true });
	if (!context) throw new Error(`Cannot create a ${width} x ${height} canvas`);
	return context;
}

/** Uses `toDataURL`, because `toBlob` waits for idle time and can take a second on a busy page. */
export function encodeCanvas(
	canvas: HTMLCanvasElement,
	mimeType: string,
	quality: number,
): Promise<Blob> {
	return fetchBlob(canvas.toDataURL(mimeType, quality));
}
