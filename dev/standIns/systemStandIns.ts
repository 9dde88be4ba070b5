import type { ShareSheet, SystemSettings, Toast } from "@/platform/system";

const TOAST_DURATION_MS = 3500;

export const pageToast: Toast = {
	showMessage(message) {
		document.querySelector(".toast")?.remove();
		const element = document.createElement("div");
		element.className = "toast";
		element.role = "status";
		element.textContent = message;
		document.body.append(element);
		setTimeout(() => element.remove(), TOAST_DURATION_MS);
	},
};

/** Downloads each file. */
export const downloadShareSheet: ShareSheet = {
	async shareFiles(files) {
		for (const { uri, fileName } of files) {
			Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
		}
		return "shared";
	},
};

export const pageSystemSettings: SystemSettings = {
	openAppSettings: async () => pageToast.showMessage("A phone opens its settings here"),
	setAppearance: () => {},
};
