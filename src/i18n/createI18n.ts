import { createInstance, type i18n } from "i18next";
import { en } from "./locales/en";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export function createI18n(): i18n {
	const instance = createInstance();
	instance.init({
		lng: "en",
		resources: { en: { translation: en } },
		initAsync: false,
		// React Native renders no HTML, and users' text must never be read as a placeholder.
		interpolation: { escapeValue: false, skipOnVariables: true },
	});
	return instance;
}
