import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { AppState, View } from "react-native";
import { addDraft, addExternalPhoto } from "@/test/draftFixtures";
import { pressControl, renderApp } from "@/test/renderApp";
import { drawPhoto } from "@/test/syntheticPhotos";
import { openTestArchive } from "@/test/testArchive";

const BLANK_PHOTO = drawPhoto(nodeRuntime.graphics, { width: 80, height: 60 }, () => {});

const takePhoto = jest.fn();

function CameraPreview({ ref, ...props }) {
	useImperativeHandle(ref, () => ({ takePhoto }));
	return <View testID="camera" {...props} />;
}

async function layOutMeasuredArea() {
	const layout = { width: 390, height: 500 };
	fireEvent(await screen.findByTestId("measured-area"), "layout", { nativeEvent: { layout } });
}

async function openCapture(camera = {}) {
	const archive = await openTestArchive();
	await archive.addEntry();
	takePhoto.mockReset().mockImplementation(async () => addExternalPhoto(archive.adapters));
	Object.assign(archive.adapters.camera, { Preview: CameraPreview }, camera);
	await renderApp(archive.adapters);
	await pressControl("Capture board");
	return archive;
}

async function openLiveCamera() {
	const archive = await openCapture();
	await layOutMeasuredArea();
	fireEvent(screen.getByTestId("camera"), "ready");
	return archive;
}

async function resumeDraft(photo = BLANK_PHOTO) {
	const archive = await openTestArchive();
	await addDraft(archive, photo);
	await renderApp(archive.adapters);
	await pressControl("Resume");
	return archive;
}

async function openAdjust() {
	const archive = await resumeDraft();
	await layOutMeasuredArea();
	await screen.findByText("No board found. Drag the corners.");
	return archive;
}

describe("Capture", () => {
	it("prompts for the camera only after its explanation", async () => {
		const requestPermission = jest.fn(async () => "granted");
		await openCapture({ getPermission: async () => "promptable", requestPermission });
		await screen.findByText("Point, shoot, wipe");
		expect(requestPermission).not.toHaveBeenCalled();
		await pressControl("Continue");
		await waitFor(() => expect(requestPermission).toHaveBeenCalled());
	});

	it("starts the camera when the user returns from granting it in the settings", async () => {
		const { adapters } = await openCapture({ getPermission: async () => "denied" });
		await screen.findByText("Camera access is off");
		adapters.camera.getPermission = async () => "granted";
		await act(async () => {
			for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
		});
		expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
	});

	it("says so when the camera fails to start", async () => {
		await openLiveCamera();
		fireEvent(screen.getByTestId("camera"), "error");
		expect(screen.getByText("Camera unavailable")).toBeOnTheScreen();
	});

	it("switches the torch on", async () => {
		await openLiveCamera();
		await pressControl("Torch", "switch");
		expect(screen.getByTestId("camera")).toHaveProp("isTorchOn", true);
	});

	it("takes one photo on a double tap", async () => {
		await openLiveCamera();
		const shutter = screen.getByRole("button", { name: "Take photo" });
		fireEvent.press(shutter);
		fireEvent.press(shutter);
		await screen.findByRole("button", { name: "Rotate" });
		expect(takePhoto).toHaveBeenCalledTimes(1);
	});
});

describe("Adjust", () => {
	it("lets a screen reader move a corner in the screen's directions after a rotation", async () => {
		await openAdjust();
		await pressControl("Rotate");
		const handle = screen.getByRole("button", { name: "Top-left corner, 5% across, 5% down" });
		fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "right" } });
		expect(screen.getByLabelText("Top-left corner, 7% across, 5% down")).toBeOnTheScreen();
	});

	it("toggles between the whole photo and the suggested crop", async () => {
		await openAdjust();
		await pressControl("Whole photo");
		expect(screen.getByLabelText("Top-left corner, 0% across, 0% down")).toBeOnTheScreen();
		await pressControl("Board only");
		expect(screen.getByLabelText("Top-left corner, 5% across, 5% down")).toBeOnTheScreen();
	});

	it("keeps the photo when the user declines to discard it", async () => {
		const { services } = await openAdjust();
		await pressControl("Back");
		await pressControl("Keep");
		expect(await services.drafts.listDrafts()).toHaveLength(1);
	});

	it("deletes the photo when the user confirms", async () => {
		const { services } = await openAdjust();
		await pressControl("Back");
		await pressControl("Discard");
		await screen.findByRole("tab", { name: "Archive" });
		expect(await services.drafts.listDrafts()).toHaveLength(0);
	});

	it("lets the user leave with the photo kept after a save fails for lack of space", async () => {
		const { adapters } = await openAdjust();
		adapters.documentFiles.getAvailableBytes = async () => 0;
		await pressControl("Save");
		await screen.findByText("Not enough space");
		await pressControl("Back");
		expect(await screen.findByText("Unsaved photo")).toBeOnTheScreen();
	});

	it("leaves a photo that cannot be opened as a draft", async () => {
		await resumeDraft(new Uint8Array(9));
		await screen.findByText("Couldn't open this photo");
		await pressControl("Back");
		expect(await screen.findByText("Unsaved photo")).toBeOnTheScreen();
	});
});
