import { isReminderDue } from "./reminder";

it("is due once 20 entries are in no backup", () => {
	expect([isReminderDue(19, 0), isReminderDue(20, 0)]).toEqual([false, true]);
});

it("returns 20 entries after it was dismissed", () => {
	expect([isReminderDue(44, 25), isReminderDue(45, 25)]).toEqual([false, true]);
});
