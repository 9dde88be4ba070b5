export const settings = {
	subtitle: "Your scans stay on this phone",

	backupSection: "Backup",
	backUp: "Back up archive",
	restore: "Restore from a backup",
	nothingToBackUp: "No scans to back up yet",
	neverBackedUp: "No backup yet",
	lastBackup_zero: "Last backup today",
	lastBackup_one: "Last backup yesterday",
	lastBackup_other: "Last backup {{count, number}} days ago",
	newScans_zero: "no new scans",
	newScans_one: "{{count}} new scan",
	newScans_other: "{{count, number}} new scans",

	defaultLook: "Default look",
	aiSection: "AI",
	aiSwitch: "Summaries and to-dos",

	appSection: "App",
	appearance: "Appearance",
	appearances: { system: "System", light: "Light", dark: "Dark" },
	storageUsed: "Storage used",
	version: "Wipeproof {{version}}",

	privacy: {
		title: "Privacy",
		subtitle: "What stays and what is sent",
		headline: "No account and no ads",
		summary: "Your scans leave this phone only when you send them.",
		storedSection: "On this phone",
		sentSection: "Only when you ask",
		accessSection: "Permissions",
		topics: {
			archive: {
				title: "Your archive",
				text: "Scans, text, tags and settings are kept in the app's private storage. Saved scans carry no location or camera details. Deleting the app deletes them.",
			},
			recognition: {
				title: "Text recognition",
				text: "Your writing is read on this phone, even offline. iPhone and iPad use Apple's built-in Vision.\n\nAndroid uses Google's ML Kit. Google says that it never sends your images or text, but it normally reports device details, an installation ID and usage figures. We removed the part that sends those reports. We haven't been able to confirm that it has no other way to send them.",
			},
			systemBackup: {
				title: "No automatic cloud copy",
				text: "Your archive is left out of iCloud backup, Google backup and Android's phone-to-phone transfer. To keep it safe or move it, make a backup in Settings.",
			},
			exports: {
				title: "Exports and backups",
				text: "They go only where you send them. A backup has no password, so anyone who has the file can read your scans. A temporary copy stays in the app until it next starts.",
			},
			ai: {
				title: "Summaries and to-dos",
				text: "AI is off until you turn it on. When you ask for a summary or to-dos, that scan's text and a smaller copy of its image go to our server over an encrypted connection, and on to an AI model. No name, account or device ID is sent.\n\nThe model is run either by us or by a provider that has agreed not to keep your scan or train on it.",
			},
			server: {
				title: "What our server keeps",
				text: "Never your image or text. It logs each request's type, result and duration, and keeps a daily total. To limit misuse it counts requests under a scrambled form of your IP address, and deletes that count within about a day. The AI provider never sees your IP address.",
			},
			camera: {
				title: "Camera and photos",
				text: "The camera is on only while you capture a board. When you import a photo or restore a backup, the app gets just the file you pick. On iPhone and iPad, Save Image asks to add to your photos.",
			},
			otherAccess: {
				title: "Never asked for",
				text: "Your microphone, location, contacts or shared storage, or permission to draw over other apps.",
			},
		},
	},

	help: {
		title: "Help",
		subtitle: "Questions and answers",
		scanningSection: "Scanning",
		findingSection: "Finding and sharing",
		backupSection: "Keeping it safe",
		questions: {
			goodScan: {
				question: "How do I get a clean scan?",
				answer:
					"Fit the whole board in the frame, on a surface that contrasts with it. If a light reflects in the board, tilt the phone a little: the scan is straightened for you. Drag the corners if they miss the edges.",
			},
			looks: {
				question: "Which look should I use?",
				answer:
					"Whiteboard removes shadows and keeps your marker colours. Greyscale suits printing. Original keeps the photo as it is. Choose the default in Settings.",
			},
			wrongText: {
				question: "What if the text is wrong?",
				answer:
					"Open the scan, tap Edit and correct it. Separate, printed letters in the Latin alphabet are read best. Rescan text asks before it replaces your corrections.",
			},
			search: {
				question: "How does search work?",
				answer:
					"It looks through titles, recognised text, tags and categories, ignoring case and accents. Every word has to match, and part of a word is enough. Close matches finds words that were slightly misread.",
			},
			exportMany: {
				question: "Can I share several scans at once?",
				answer:
					"Tap Select in Archive, pick the scans and tap Export. A PDF has one page per scan, up to 100 pages.",
			},
			offline: {
				question: "Does it work offline?",
				answer:
					"Yes. Scanning, text recognition, search, export and backup all work without a connection. Only summaries and to-dos need one.",
			},
			lostPhone: {
				question: "What if I lose my phone?",
				answer:
					"A backup is the only way to get your scans back, because there is no account or cloud copy. Tap Back up archive in Settings and keep the file somewhere else, such as a drive or a computer.",
			},
			newPhone: {
				question: "How do I move to a new phone?",
				answer:
					"Back up on the old phone and send the file to the new one. There, tap Restore from a backup and pick it. It works between iPhone and Android. The new phone needs free space of about twice the file's size, or three times if it stores the file too.",
			},
			restoreModes: {
				question: "Should I merge or replace?",
				answer:
					"Merge keeps everything on this phone and adds the scans it doesn't have. Replace makes your archive the same as the backup. Either way, nothing changes unless the whole restore succeeds.",
			},
		},
	},
} as const;
