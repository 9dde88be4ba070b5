import type { ReactElement } from "react";

export function DraftNotice(): ReactElement | null {
	return null;
}
