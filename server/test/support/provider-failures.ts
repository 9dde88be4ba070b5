import {
  replyWithChoice,
  replyWithJson,
  replyWithOutput,
  replyWithText,
  type Responder,
} from '../../dev/fake-provider-server';

type ProviderFailure = [name: string, statusCode: number, code: string, responder: Responder];

/** Failures that end at once. Each quotes `text` where a real provider could quote content. */
export function createProviderFailures(text: string): ProviderFailure[] {
  const error = { error: { message: text, code: text, type: text } };
  const content = JSON.stringify({ summary: text, todos: [text] });
  return [
    ['a refusal', 422, 'provider_refused', replyWithChoice({ content: null, refusal: text })],
    ['a filtered answer', 422, 'provider_refused', replyWithChoice({ content }, 'content_filter')],
    ['a truncated answer', 502, 'provider_truncated', replyWithChoice({ content }, 'length')],
    ['an answer that is not JSON', 502, 'provider_unparsable', replyWithChoice({ content: text })],
    ['an answer of another shape', 502, 'provider_unparsable', replyWithOutput({ todos: text })],
    ['a null answer', 502, 'provider_unparsable', replyWithChoice({ content: null })],
    ['empty choices', 502, 'provider_unparsable', replyWithJson(200, { choices: [], id: text })],
    ['a body that is not JSON', 502, 'provider_unparsable', replyWithText(200, text)],
    ['a 401', 502, 'provider_failed', replyWithJson(401, error)],
    ['a 429', 503, 'provider_rate_limited', replyWithJson(429, error)],
    ['a 500', 502, 'provider_failed', replyWithJson(500, error)],
    ['a connection reset', 502, 'provider_failed', (response) => response.destroy()],
  ];
}
