import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiDefaultResponse, ApiOkResponse, ApiTooManyRequestsResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { ErrorResponse } from '../http/api-error';
import { DisconnectSignal } from '../http/disconnect-signal.decorator';
import { BoardRequest, SummaryResponse, TodosResponse } from './ai.dto';
import { AiService } from './ai.service';

@Controller('ai')
@UseGuards(ThrottlerGuard)
@ApiTooManyRequestsResponse({
  type: ErrorResponse,
  description: 'The rate limit or the daily budget is exhausted.',
  headers: { 'Retry-After': { description: 'Seconds to wait.', schema: { type: 'integer' } } },
})
@ApiDefaultResponse({ type: ErrorResponse, description: 'A failure, identified by `code`.' })
export class AiController {
  constructor(private readonly aiService: AiService) {}

  @Post('summary')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SummaryResponse, description: "A summary in the board's language." })
  createSummary(
    @Body() board: BoardRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<SummaryResponse> {
    return this.aiService.createSummary(board, disconnectSignal);
  }

  @Post('todos')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: TodosResponse, description: "To-dos in the board's language, if any." })
  extractTodos(
    @Body() board: BoardRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<TodosResponse> {
    return this.aiService.extractTodos(board, disconnectSignal);
  }
}
