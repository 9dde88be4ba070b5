import type { ReactElement } from "react";
import type { EntryDetail } from "@/domain/models";
export function AiPanel(_props: { entry: EntryDetail }): ReactElement | null {
	return null;
}
