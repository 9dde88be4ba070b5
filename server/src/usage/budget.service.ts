import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { days } from '@nestjs/throttler';
import type { ServerConfig } from '../config/environment';
import { ApiError } from '../http/api-error';
import { formatUtcDate, getFixedWindow } from './fixed-window';
import { UsageRepository } from './usage.repository';

@Injectable()
export class BudgetService {
  constructor(
    private readonly config: ConfigService<ServerConfig, true>,
    private readonly usageRepository: UsageRepository,
  ) {}

  /** Counts one provider call against the UTC day's budget, or rejects with `budget_exhausted`. */
  async reserveRequest(): Promise<void> {
    const nowMs = Date.now();
    const budget = this.config.get('DAILY_REQUEST_BUDGET', { infer: true });
    if (await this.usageRepository.incrementDailyCount(formatUtcDate(nowMs), budget)) return;

    const retryAfterSeconds = getFixedWindow(nowMs, days(1)).remainingSeconds;
    throw new ApiError('budget_exhausted', { retryAfterSeconds });
  }
}
