import type { Page } from "@playwright/test";
import axeCore from "axe-core";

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
