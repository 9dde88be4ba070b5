import { mapCameraPermission } from "./cameraPermission";

describe("mapCameraPermission", () => {
	it("is granted even when the system will not prompt again", () => {
		expect(mapCameraPermission({ granted: true, canAskAgain: false })).toBe("granted");
	});

	it("is promptable while the system can still ask", () => {
		expect(mapCameraPermission({ granted: false, canAskAgain: true })).toBe("promptable");
	});

	it("is denied once only the system settings can grant it", () => {
		expect(mapCameraPermission({ granted: false, canAskAgain: false })).toBe("denied");
	});
});
