import { networkInterfaces } from "node:os";
import concurrently from "concurrently";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const SERVER_PORT = 3000;

const SERVER_HINT =
	"The AI server is not running; the rest of the app works without it. Run `npm ci --prefix server`, start MySQL (docs/server.md), then restart `npm run dev`.";

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
	const addresses = Object.values(networkInterfaces()).flat();
	const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
	return lanAddress?.address ?? "localhost";
}

const lanAddress = getLanAddress();
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${SERVER_PORT}`;

console.log(`
  Phone (development build)  http://${lanAddress}:${METRO_PORT}
  Browser preview            http://localhost:${PREVIEW_PORT}
  AI server                  ${apiUrl}
`);

const { commands, result } = concurrently(
	[
		{
			name: "server",
			command: "npm run --silent dev --prefix server",
			env: { PORT: SERVER_PORT },
		},
		{
			name: "preview",
			command: `npm run --silent start -w dev -- --port ${PREVIEW_PORT}`,
			env: EXPO_ENVIRONMENT,
		},
		{
			name: "phone",
			command: `expo start --dev-client --port ${METRO_PORT}`,
			env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
			// Keeps the terminal, for Expo's QR code and keyboard shortcuts.
			raw: true,
		},
	],
	{ prefixColors: "auto", successCondition: "command-phone" },
);

const [server, preview, phone] = commands;

server.close.subscribe(({ exitCode }) => {
	// The exit code is a signal's name when the server was stopped.
	if (typeof exitCode === "number" && exitCode !== 0) console.log(`\n  ${SERVER_HINT}\n`);
});

// In a terminal, Expo reads Ctrl+C as a key, so the other two receive no signal.
phone.close.subscribe(() => {
	server.kill();
	preview.kill();
});

result.catch(() => {
	process.exitCode = 1;
});
