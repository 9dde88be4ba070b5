import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback';

export type Responder = (response: ServerResponse) => void;

interface ReceivedRequest {
  request: IncomingMessage;
  response: ServerResponse;
  body: Buffer;
}

export function replyWithJson(statusCode: number, body: unknown): Responder {
  return replyWithText(statusCode, JSON.stringify(body));
}

export function replyWithText(statusCode: number, text: string): Responder {
  return (response) =>
    response.writeHead(statusCode, { 'content-type': 'application/json' }).end(text);
}

export function replyWithChoice(message: object, finishReason = 'stop'): Responder {
  return replyWithJson(200, { choices: [{ message, finish_reason: finishReason }] });
}

export function replyWithOutput(output: object): Responder {
  return replyWithChoice({ content: JSON.stringify(output), refusal: null });
}

export function replyWithStalledBody(partialText: string): Responder {
  return (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write(partialText);
}

export const withholdReply: Responder = () => undefined;

/** Satisfies the output schemas of both prompts. */
export const replyWithSuccess = replyWithOutput({ summary: 'Two errands.', todos: ['pay rent'] });

/** A loopback Chat Completions server, against which tests and the benchmark run the real adapter. */
export class FakeProviderServer {
  responder = replyWithSuccess;
  requestCount = 0;
  lastRequest?: ReceivedRequest;
  baseUrl = '';

  private readonly server = createServer((request, response) => {
    buffer(request).then(
      (body) => {
        this.requestCount += 1;
        this.lastRequest = { request, response, body };
        this.responder(response);
      },
      () => response.destroy(),
    );
  });

  get environment(): NodeJS.ProcessEnv {
    return {
      AI_BASE_URL: this.baseUrl,
      AI_MODEL: 'fake-model',
      AI_API_KEY: 'fake-api-key',
      AI_PROVIDER_RETENTION: 'self-hosted',
    };
  }

  async start(): Promise<void> {
    this.baseUrl = `http://127.0.0.1:${await listenOnLoopback(this.server)}/v1`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  /** Withholds the reply to the next request and resolves with its response. */
  holdNextRequest(): Promise<ServerResponse> {
    return new Promise((resolve) => {
      this.responder = resolve;
    });
  }
}
