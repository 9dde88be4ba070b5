import type { BoardRequest } from '../src/ai/ai.dto';
import type { AiProvider } from '../src/ai/provider/ai.provider';

const ITEM_SEPARATOR = /[\r\n;]|\s\/\s/;
const LIST_MARKER = /^(?:[-*•–☐□]|\[ ?\]|\d+[.)](?=\s))\s*/;
const SUMMARIZED_ITEM_COUNT = 4;

const listFormat = new Intl.ListFormat('en-GB');

interface Outline {
  heading?: string;
  items: string[];
}

/** Derives its answers from `ocrText` by rule, so that development needs no model or key. */
export class StandInProvider implements AiProvider {
  createSummary({ ocrText }: BoardRequest): Promise<string> {
    return Promise.resolve(summarizeOutline(parseOutline(ocrText)));
  }

  extractTodos({ ocrText }: BoardRequest): Promise<string[]> {
    return Promise.resolve(parseOutline(ocrText).items);
  }
}

/** The first line is a heading if it ends with a colon, or is unmarked above a marked line. */
function parseOutline(ocrText: string): Outline {
  const lines = ocrText
    .split(ITEM_SEPARATOR)
    .map((line) => line.trim())
    .filter((line) => /[\p{L}\p{N}]/u.test(line));
  const [firstLine = '', secondLine] = lines;
  const hasHeading =
    secondLine !== undefined &&
    (firstLine.endsWith(':') || (!LIST_MARKER.test(firstLine) && LIST_MARKER.test(secondLine)));
  return {
    heading: hasHeading ? firstLine.replace(/:$/, '') : undefined,
    items: lines.slice(hasHeading ? 1 : 0).map((line) => line.replace(LIST_MARKER, '')),
  };
}

function summarizeOutline({ heading, items }: Outline): string {
  if (items.length === 0) return 'There is no legible writing on this board.';

  const subject = heading ? `“${heading}”` : 'This board';
  const listedItems = listFormat.format(
    items.slice(0, SUMMARIZED_ITEM_COUNT).map((item) => item.replace(/[.!?,]$/, '')),
  );
  if (items.length === 1) return `${subject} holds a single note: ${listedItems}.`;
  const connector = items.length > SUMMARIZED_ITEM_COUNT ? ', starting with' : ':';
  return `${subject} lists ${items.length} points${connector} ${listedItems}.`;
}
