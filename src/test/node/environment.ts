import { TestEnvironment } from "jest-environment-node";
import { loadRuntime, type NodeRuntime } from "./loadRuntime";

let runtime: NodeRuntime | undefined;

/** Loads the WebAssembly modules outside Jest's sandbox, which cannot import ES modules. */
export default class RuntimeEnvironment extends TestEnvironment {
	override async setup(): Promise<void> {
		await super.setup();
		runtime ??= await loadRuntime();
		// The modules check arguments with instanceof, so the sandbox must share these classes.
		Object.assign(this.global, { nodeRuntime: runtime, ArrayBuffer, Uint8Array, Float32Array });
	}
}
