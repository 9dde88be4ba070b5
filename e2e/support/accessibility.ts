import type { Page } from "@playwright/test";
import axeCore from "axe-core";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
	"button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";

/** Describes each element that axe-core reports with serious or critical impact. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
	await page.evaluate(axeCore.source);
	const { violations } = await page.evaluate(() =>
		(window as unknown as { axe: typeof axeCore }).axe.run({ resultTypes: ["violations"] }),
	);
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Describes each visible control whose width or height is below `MIN_TARGET_SIZE`. */
export function findSmallTargets(page: Page): Promise<string[]> {
	return page
		.locator(CONTROL_SELECTOR)
		.filter({ visible: true })
		.evaluateAll(
			(controls: HTMLElement[], minSize) =>
				controls
					.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
					.map(
						(control) =>
							`${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
					),
			MIN_TARGET_SIZE,
		);
}
