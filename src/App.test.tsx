import { render, screen } from "@testing-library/react-native";
import { pressControl } from "@/test/renderApp";
import { createTestAdapters } from "@/test/testAdapters";
import { App } from "./App";

it("opens the archive on retry after the database failed to open", async () => {
	const adapters = createTestAdapters();
	jest.spyOn(adapters, "openSqlConnection").mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
	render(<App adapters={adapters} />);
	await screen.findByText("Couldn't open your archive");

	await pressControl("Try again");

	expect(await screen.findByRole("tab", { name: "Archive" })).toBeOnTheScreen();
});
