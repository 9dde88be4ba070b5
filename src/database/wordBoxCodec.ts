import type { WordBox } from "@/domain/models";
import { packWordBox, unpackWordBox } from "@/domain/recognition/packedWordBox";

export function encodeWordBoxes(wordBoxes: readonly WordBox[]): string {
	return JSON.stringify(wordBoxes.map(packWordBox));
}

export function decodeWordBoxes(json: string): WordBox[] {
	return JSON.parse(json).map(unpackWordBox);
}
