import { cleanup } from "@testing-library/react-native/pure";

// The library's own hook first waits for a turn of the event loop, in which the timers of queries,
// tabs and lists update the screen outside `act`. Import this before the library, to run first.
afterEach(cleanup);
