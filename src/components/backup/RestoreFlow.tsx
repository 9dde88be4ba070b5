import type { ReactElement } from "react";

export function RestoreFlow(_props: { onClose: () => void }): ReactElement | null {
	return null;
}
