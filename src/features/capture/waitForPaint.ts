/** Lets React commit and the screen show its state before Skia blocks the JavaScript thread. */
export async function waitForPaint(): Promise<void> {
	await new Promise(requestAnimationFrame);
	await new Promise(requestAnimationFrame);
}
