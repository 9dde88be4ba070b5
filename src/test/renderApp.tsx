import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import type { DeviceAdapters } from "@/platform/deviceAdapters";

/** Renders the whole app on `adapters` and waits for the tabs. */
export async function renderApp(adapters: DeviceAdapters): Promise<void> {
	render(<App adapters={adapters} />);
	await screen.findByRole("tab", { name: "Archive" });
}

/** Waits for a control and presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
	const control = await screen.findByRole(role, { name });
	await act(async () => fireEvent.press(control));
}
