<!DOCTYPE html>
<html lang="en-GB">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>%WEB_TITLE%</title>
		<link rel="icon" href="data:," />
		<style>
			html,
			body {
				height: 100%;
				margin: 0;
				overflow: hidden;
			}
			#root {
				display: flex;
				flex: 1;
				height: 100%;
			}
			/* A phone's text fields have no focus ring. */
			input,
			textarea {
				outline: none;
			}
			/* A phone's multiline field grows with its text. */
			textarea {
				field-sizing: content;
			}
			/* A phone keeps covered screens laid out, so their lists keep their scroll position. */
			#root [aria-hidden="true"][style*="display: none"] {
				/* biome-ignore lint/complexity/noImportantStyles: overrides an inline style. */
				display: flex !important;
				visibility: hidden;
			}
			/* Focus must not scroll a sheet's container while the sheet slides in. */
			[role="dialog"] > div {
				/* biome-ignore lint/complexity/noImportantStyles: overrides an inline style. */
				overflow: clip !important;
			}
			.loading {
				margin: auto;
				font: 15px system-ui, sans-serif;
			}
			.phone-frame {
				width: 390px;
				height: min(844px, 100% - 32px);
				margin: auto;
				border: 0;
				border-radius: 24px;
				box-shadow: 0 0 0 100vmax #dcdcd6;
			}
			.toast {
				position: fixed;
				z-index: 1000;
				bottom: 120px;
				left: 50%;
				width: max-content;
				max-width: 80%;
				padding: 10px 16px;
				border-radius: 20px;
				background: #323338;
				color: #ffffff;
				font: 14px / 20px system-ui, sans-serif;
				pointer-events: none;
				translate: -50%;
			}
		</style>
		<script src="/vendor/sqlite3.js"></script>
	</head>
	<body>
		<div id="root"><p class="loading">Preparing the preview…</p></div>
	</body>
</html>
