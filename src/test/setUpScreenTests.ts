import "./unmountAfterEach";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React Native's mock reports a `fontScale` of 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });

// The query cache's five-minute expiry timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
	clearTimeout: (timeout) => clearTimeout(timeout),
	setInterval: (callback, delay) => setInterval(callback, delay).unref(),
	clearInterval: (interval) => clearInterval(interval),
});

// Libraries with native code, replaced by the mocks that they ship.
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

// FlashList 2.0.2 ships a broken Jest set-up. These sizes make it render about 20 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
