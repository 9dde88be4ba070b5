import type { TFunction } from "i18next";

/** In decimal units, as both systems' storage settings are. */
export function formatByteCount(t: TFunction, byteCount: number): string {
	if (byteCount >= 1e9) return t("backup.gigabytes", { size: byteCount / 1e9 });
	if (byteCount >= 1e6) return t("backup.megabytes", { size: byteCount / 1e6 });
	return t("backup.kilobytes", { size: Math.ceil(byteCount / 1e3) });
}
