import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Progress, TaskOptions } from "@/services/task";

interface TaskDefinition<Input, Result> {
	runTask(input: Input, options: TaskOptions): Promise<Result>;
	onSuccess?(result: Result): void;
	/** Called once a cancelled task has undone its work. One that finished first counts as a success. */
	onCancelled(): void;
}

export interface TaskControls<Input, Result> {
	isRunning: boolean;
	isCancelling: boolean;
	/** Null until the first image has been copied. */
	progress: Progress | null;
	result: Result | undefined;
	error: Error | null;
	startTask(input: Input): void;
	cancelTask(): void;
	resetTask(): void;
}

/** Runs a cancellable service call, and cancels it when the component unmounts. */
export function useTask<Input, Result>({
	runTask,
	onSuccess,
	onCancelled,
}: TaskDefinition<Input, Result>): TaskControls<Input, Result> {
	const [progress, setProgress] = useState<Progress | null>(null);
	const [isCancelling, setIsCancelling] = useState(false);
	const mutation = useMutation({
		mutationFn: ({ input, controller }: { input: Input; controller: AbortController }) =>
			runTask(input, { signal: controller.signal, onProgress: setProgress }),
		onSuccess: (result) => onSuccess?.(result),
		onError(_error, { controller }) {
			if (controller.signal.aborted) onCancelled();
		},
		// An open backup holds its whole manifest.
		gcTime: 0,
		meta: { showsOwnError: true },
	});
	const controller = mutation.variables?.controller;

	useEffect(() => () => controller?.abort(), [controller]);

	return {
		isRunning: mutation.isPending,
		isCancelling,
		progress,
		result: mutation.data,
		error: isCancelling ? null : mutation.error,
		startTask(input) {
			setProgress(null);
			setIsCancelling(false);
			mutation.mutate({ input, controller: new AbortController() });
		},
		cancelTask() {
			setIsCancelling(true);
			controller?.abort();
		},
		resetTask: mutation.reset,
	};
}
