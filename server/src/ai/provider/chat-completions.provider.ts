import OpenAI, { RateLimitError } from 'openai';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources';
import { z } from 'zod';
import type { ProviderConfig } from '../../config/environment';
import { ApiError } from '../../http/api-error';
import type { BoardRequest } from '../ai.dto';
import type { AiProvider } from './ai.provider';
import { createMessages, type Prompt, SUMMARY_PROMPT, TODOS_PROMPT } from './prompts';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

/** The SDK does not validate response bodies. */
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Calls any server that implements the Chat Completions protocol with structured output. */
export class ChatCompletionsProvider implements AiProvider {
  private readonly client: OpenAI;

  constructor(private readonly config: ProviderConfig) {
    this.client = new OpenAI({
      baseURL: config.AI_BASE_URL,
      apiKey: config.AI_API_KEY,
      // The app retries; a retry here would be a billed call that the budget does not count.
      maxRetries: 0,
      // Overrides OPENAI_LOG, whose debug level prints request bodies.
      logLevel: 'off',
      // The retention declaration covers AI_BASE_URL only, not a redirect's target.
      fetchOptions: { redirect: 'manual' },
    });
  }

  async createSummary(board: BoardRequest, signal: AbortSignal): Promise<string> {
    const responseText = await this.requestCompletion(SUMMARY_PROMPT, board, signal);
    return parseCompletion(responseText, SUMMARY_PROMPT).summary;
  }

  async extractTodos(board: BoardRequest, signal: AbortSignal): Promise<string[]> {
    const responseText = await this.requestCompletion(TODOS_PROMPT, board, signal);
    return parseCompletion(responseText, TODOS_PROMPT).todos;
  }

  private async requestCompletion(
    prompt: Prompt<unknown>,
    board: BoardRequest,
    signal: AbortSignal,
  ): Promise<string> {
    try {
      // chat.completions.create would retain the image in two more strings until the reply arrives,
      // one of them at two bytes a character if the text is not Latin-1.
      const response = await this.client
        .post('/chat/completions', {
          body: this.encodeRequestBody(prompt, board),
          headers: { 'Content-Type': 'application/json' },
          signal,
        })
        .asResponse();
      return await response.text();
    } catch (cause) {
      if (cause instanceof RateLimitError) throw new ApiError('provider_rate_limited', { cause });
      throw new ApiError('provider_failed', { cause });
    }
  }

  private encodeRequestBody(prompt: Prompt<unknown>, board: BoardRequest): Buffer {
    const parameters: ChatCompletionCreateParamsNonStreaming = {
      model: this.config.AI_MODEL,
      messages: createMessages(prompt.instructions, board),
      response_format: prompt.responseFormat,
      store: false,
      [this.config.AI_TOKEN_LIMIT_PARAMETER]: this.config.AI_MAX_OUTPUT_TOKENS,
    };
    return Buffer.from(JSON.stringify(parameters));
  }
}

function parseCompletion<Output>(responseText: string, prompt: Prompt<Output>): Output {
  const [choice] = parseJson(responseText, completionSchema).choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('provider_refused');
  }
  if (choice.finish_reason === 'length') throw new ApiError('provider_truncated');
  return parseJson(choice.message.content ?? '', prompt.outputSchema);
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new ApiError('provider_unparsable', { cause });
  }
}
