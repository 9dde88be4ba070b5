export interface SeededRandom {
	/** From 0 up to, but without, 1. */
	getFraction(): number;
	/** Both bounds are included. */
	getInteger(min: number, max: number): number;
	pickItem<Item>(items: readonly Item[]): Item;
	/** Picks the item of rank r with a probability close to 1/r, as words occur in text. */
	pickZipfItem<Item>(items: readonly Item[]): Item;
}

/** Mulberry32. */
export function createSeededRandom(seed: number): SeededRandom {
	let state = seed;
	function getFraction(): number {
		state = (state + 0x6d2b79f5) | 0;
		let bits = Math.imul(state ^ (state >>> 15), state | 1);
		bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
		return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
	}
	return {
		getFraction,
		getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
		pickItem: (items) => items[Math.floor(getFraction() * items.length)],
		pickZipfItem: (items) => items[Math.floor((items.length + 1) ** getFraction()) - 1],
	};
}
