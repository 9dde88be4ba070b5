/**
 * Breaks `paragraph` at spaces into lines of at most `maxWidth`, and inside a word only when it
 * is wider than a line. `measureText` must be additive over characters.
 */
export function wrapText(
	paragraph: string,
	maxWidth: number,
	measureText: (text: string) => number,
): string[] {
	const lines: string[] = [];
	let line = "";
	let lineWidth = 0;
	for (const token of paragraph.match(/ +|[^ ]+/g) ?? []) {
		const isSpace = token.startsWith(" ");
		const pieces = isSpace || measureText(token) <= maxWidth ? [token] : Array.from(token);
		for (const piece of pieces) {
			const pieceWidth = measureText(piece);
			if (!isSpace && line !== "" && lineWidth + pieceWidth > maxWidth) {
				lines.push(line.trimEnd());
				line = "";
				lineWidth = 0;
			}
			line += piece;
			lineWidth += pieceWidth;
		}
	}
	return [...lines, line.trimEnd()];
}
