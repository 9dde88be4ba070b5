/** 0 at `zeroAt`, 1 at `oneAt`, linear between them and constant beyond. */
export function getRampValue(value: number, zeroAt: number, oneAt: number): number {
	return Math.max(0, Math.min(1, (value - zeroAt) / (oneAt - zeroAt)));
}

export function interpolate(start: number, end: number, fraction: number): number {
	return start + (end - start) * fraction;
}
