import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { ServerConfig } from '../config/environment';
import { ApiError } from '../http/api-error';
import { BudgetService } from '../usage/budget.service';
import type { BoardRequest, SummaryResponse, TodosResponse } from './ai.dto';
import { normalizeTodos } from './normalize-todos';
import { AiProvider } from './provider/ai.provider';

@Injectable()
export class AiService {
  constructor(
    private readonly config: ConfigService<ServerConfig, true>,
    private readonly budgetService: BudgetService,
    private readonly aiProvider: AiProvider,
  ) {}

  async createSummary(
    board: BoardRequest,
    disconnectSignal: AbortSignal,
  ): Promise<SummaryResponse> {
    const summary = await this.callProvider(disconnectSignal, (signal) =>
      this.aiProvider.createSummary(board, signal),
    );
    if (summary.trim() === '') throw new ApiError('provider_unparsable');
    return { summary: summary.trim() };
  }

  async extractTodos(board: BoardRequest, disconnectSignal: AbortSignal): Promise<TodosResponse> {
    const todos = await this.callProvider(disconnectSignal, (signal) =>
      this.aiProvider.extractTodos(board, signal),
    );
    return { todos: normalizeTodos(todos) };
  }

  /** Reserves budget, then runs `call` with a signal that aborts on a timeout or a disconnect. */
  private async callProvider<Result>(
    disconnectSignal: AbortSignal,
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    if (disconnectSignal.aborted) throw new ApiError('client_disconnected');
    await this.budgetService.reserveRequest();

    // AbortSignal.timeout cannot be cancelled, and would retain its listeners after the reply.
    const timeoutController = new AbortController();
    const timeoutMs = this.config.get('AI_TIMEOUT_MS', { infer: true });
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    try {
      return await call(AbortSignal.any([disconnectSignal, timeoutController.signal]));
    } catch (error) {
      if (disconnectSignal.aborted) throw new ApiError('client_disconnected');
      if (timeoutController.signal.aborted) throw new ApiError('provider_timeout');
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
}
