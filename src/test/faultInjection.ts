import type { FileStorage } from "@/platform/fileStorage";
import { createTestAdapters, type TestAdapters } from "./testAdapters";
import { openTestArchive, type TestArchive } from "./testArchive";

/** "failure": one operation rejects. "termination": it and every later operation have no effect. */
export const FAULT_KINDS = ["failure", "termination"] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface FaultScenario<Fixture> {
	/** Runs without faults, on a new archive each time. */
	arrange(archive: TestArchive): Promise<Fixture>;
	act(archive: TestArchive, fixture: Fixture): Promise<unknown>;
	/** Runs after a restart. `didResolve` is true when `act` reported success. */
	verify(archive: TestArchive, fixture: Fixture, didResolve: boolean): Promise<void>;
}

interface FaultState {
	kind: FaultKind;
	/** The number of operations that succeed before the fault; negative after it. */
	remainingCount: number;
	operationName: string | null;
}

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

const SYNCHRONOUS_METHODS = ["getUri"];
const HANDLE_FACTORIES = ["openWriter", "openReader"];

/** A faulty write leaves half of its file behind. */
async function writePartially(target: object, name: string, parameters: unknown[]): Promise<void> {
	if (name !== "writeBytes") return;
	const [path, bytes] = parameters as [string, Uint8Array];
	await (target as FileStorage).writeBytes(path, bytes.slice(0, bytes.length / 2));
}

function interceptMethods<Target extends object>(target: Target, state: FaultState): Target {
	return new Proxy(target, {
		get(_target, name: string) {
			const member = Reflect.get(target, name);
			if (typeof member !== "function" || SYNCHRONOUS_METHODS.includes(name)) return member;
			return async (...parameters: unknown[]) => {
				const remainingCount = state.remainingCount--;
				if (remainingCount === 0) {
					state.operationName = `${name}(${String(parameters[0]).trim().slice(0, 60)})`;
					await writePartially(target, name, parameters);
				}
				if (remainingCount === 0 || (remainingCount < 0 && state.kind === "termination")) {
					throw new Error(`Injected ${state.kind} in ${name}`);
				}
				const result = await (member as AsyncMethod).apply(target, parameters);
				return HANDLE_FACTORIES.includes(name) ? interceptMethods(result as object, state) : result;
			};
		},
	});
}

function interceptAdapters(adapters: TestAdapters, state: FaultState): TestAdapters {
	return {
		...adapters,
		documentFiles: interceptMethods(adapters.documentFiles, state),
		cacheFiles: interceptMethods(adapters.cacheFiles, state),
		openSqlConnection: async () => interceptMethods(await adapters.openSqlConnection(), state),
	};
}

/** Rolls back the transaction that a terminated process left open, as SQLite does on opening. */
async function restartArchive(adapters: TestAdapters): Promise<TestArchive> {
	const connection = await adapters.openSqlConnection();
	// The savepoint opens a transaction when none is open, so that ROLLBACK cannot fail.
	await connection.execute("SAVEPOINT restart; ROLLBACK");
	const archive = await openTestArchive(adapters);
	await archive.services.recognition.waitUntilIdle();
	return archive;
}

/**
 * Runs `scenario` once for each file and database operation of `act`, with a fault at that
 * operation, and finally without one. Resolves to the number of faults injected.
 */
export async function runWithEachFault<Fixture>(
	kind: FaultKind,
	scenario: FaultScenario<Fixture>,
): Promise<number> {
	for (let faultIndex = 0; ; faultIndex++) {
		const adapters = createTestAdapters();
		const state: FaultState = { kind, remainingCount: Infinity, operationName: null };
		const archive = await openTestArchive(interceptAdapters(adapters, state));
		const fixture = await scenario.arrange(archive);
		await archive.services.recognition.waitUntilIdle();

		state.remainingCount = faultIndex;
		const [outcome] = await Promise.allSettled([scenario.act(archive, fixture)]);
		await archive.services.recognition.waitUntilIdle();
		if (state.operationName === null && outcome.status === "rejected") throw outcome.reason;

		try {
			await scenario.verify(
				await restartArchive(adapters),
				fixture,
				outcome.status === "fulfilled",
			);
		} catch (error) {
			const location = `operation ${faultIndex}, ${state.operationName}`;
			throw new Error(`After a ${kind} at ${location}: ${error}`, { cause: error });
		}
		if (state.operationName === null) return faultIndex;
	}
}
