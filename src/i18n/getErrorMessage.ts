import type { TFunction } from "i18next";
import { StorageFullError, ValidationError } from "@/domain/errors";

export function getErrorMessage(t: TFunction, error: unknown): string {
	if (error instanceof ValidationError) return t(`validation.${error.code}`);
	if (error instanceof StorageFullError) return t("common.notEnoughSpace");
	return t("common.actionFailed");
}
