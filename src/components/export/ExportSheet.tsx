import type { ReactElement } from "react";

export function ExportSheet(_props: {
	entryIds: readonly string[];
	onClose: () => void;
}): ReactElement | null {
	return null;
}
