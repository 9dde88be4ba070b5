import { createTask } from "./task";

afterEach(() => jest.useRealTimers());

it("lets timers run once its time slice is used up", async () => {
	jest.useFakeTimers();
	const task = createTask();
	jest.advanceTimersByTime(50);
	const yielding = task.yieldControl();
	expect(jest.getTimerCount()).toBe(1);
	jest.runAllTimers();
	await yielding;
});

it("sets no timer within its time slice", async () => {
	jest.useFakeTimers();
	await createTask().yieldControl();
	expect(jest.getTimerCount()).toBe(0);
});

it("rejects once its signal is aborted", async () => {
	await expect(createTask({ signal: AbortSignal.abort() }).yieldControl()).rejects.toThrow(
		"aborted",
	);
});
