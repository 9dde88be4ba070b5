/** Setting PREVIEW_URL makes Playwright use servers that already run, and start none. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? "http://localhost:8091";
export const API_URL = process.env.API_URL ?? "http://127.0.0.1:3091";
