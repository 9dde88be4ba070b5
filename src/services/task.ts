/** The longest that a task keeps the JavaScript thread, give or take one step. */
const TIME_SLICE_MS = 40;

export interface Progress {
	completedCount: number;
	totalCount: number;
}

export interface TaskOptions {
	/** Aborting makes the task undo its work and reject. */
	signal?: AbortSignal;
	/** Receives the number of entries that have been processed. */
	onProgress?: (progress: Progress) => void;
}

export interface Task {
	/** Call between steps. It lets the interface run, and rejects once the task is aborted. */
	yieldControl(progress?: Progress): Promise<void>;
}

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
	let sliceStartTime = Date.now();
	return {
		async yieldControl(progress) {
			if (progress) onProgress?.(progress);
			// An awaited promise alone lets no touch or render through. A timer does, but can cost a frame.
			if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MS) {
				await new Promise((resolve) => setTimeout(resolve, 0));
				sliceStartTime = Date.now();
			}
			if (signal?.aborted) throw new Error("The task's signal was aborted");
		},
	};
}
