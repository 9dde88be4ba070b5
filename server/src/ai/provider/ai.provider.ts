import type { BoardRequest } from '../ai.dto';

/** The model behind the endpoints, passed in by the entry point. Calls reject on `signal`. */
export abstract class AiProvider {
  abstract createSummary(board: BoardRequest, signal: AbortSignal): Promise<string>;
  abstract extractTodos(board: BoardRequest, signal: AbortSignal): Promise<string[]>;
}
