import { MAX_TODO_COUNT, MAX_TODO_LENGTH } from './ai.dto';

const graphemeSegmenter = new Intl.Segmenter();

/** Enforces the response limits on a provider's list: single lines, none empty, none too long. */
export function normalizeTodos(todos: string[]): string[] {
  return todos
    .map((todo) => todo.replace(/\s+/g, ' ').trim())
    .filter((todo) => todo !== '')
    .slice(0, MAX_TODO_COUNT)
    .map(truncateTodo);
}

/** Cuts between graphemes, so that no emoji or combining sequence is split. */
function truncateTodo(todo: string): string {
  if (todo.length <= MAX_TODO_LENGTH) return todo;
  const endIndex = graphemeSegmenter.segment(todo).containing(MAX_TODO_LENGTH - 1)?.index;
  return `${todo.slice(0, endIndex)}…`;
}
