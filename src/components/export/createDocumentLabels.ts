import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import type { DocumentLabels } from "@/domain/export/note";
import { formatDateTime } from "@/i18n/formatDate";

/** `partNumber` tells apart the files of a selection that is exported in several parts. */
export function createDocumentLabels(t: TFunction, partNumber?: number): DocumentLabels {
	const title = t("exporting.document.collectionTitle", { date: format(Date.now(), "yyyy-MM-dd") });
	return {
		collectionTitle: partNumber
			? t("exporting.document.partTitle", { title, number: partNumber })
			: title,
		fallbackFileName: t("exporting.document.fallbackFileName"),
		date: t("exporting.document.date"),
		category: t("exporting.document.category"),
		tags: t("exporting.document.tags"),
		summary: t("exporting.document.summary"),
		todos: t("exporting.document.todos"),
		noText: t("exporting.document.noText"),
		imageMissing: t("common.imageMissing"),
		formatDate: formatDateTime,
	};
}
