import { createHmac } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Cron, CronExpression } from '@nestjs/schedule';
import type { ThrottlerStorage } from '@nestjs/throttler';
import type { ServerConfig } from '../config/environment';
import { formatUtcDate, getFixedWindow } from './fixed-window';
import { UsageRepository } from './usage.repository';

/** Keeps the throttler's counters in MySQL, where all replicas share them. */
@Injectable()
export class RateLimitStorage implements ThrottlerStorage {
  private readonly logger = new Logger(RateLimitStorage.name);

  constructor(
    private readonly config: ConfigService<ServerConfig, true>,
    private readonly usageRepository: UsageRepository,
  ) {}

  async increment(
    clientAddress: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const nowMs = Date.now();
    const { endMs, remainingSeconds } = getFixedWindow(nowMs, windowMs);
    const clientKey = this.createClientKey(clientAddress, nowMs);
    const totalHits = await this.usageRepository.incrementClientCount(clientKey, endMs);
    return {
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }

  @Cron(CronExpression.EVERY_MINUTE, { name: 'purgeExpiredWindows' })
  async purgeExpiredWindows(): Promise<void> {
    try {
      await this.usageRepository.deleteExpiredWindows(Date.now());
    } catch {
      // The scheduler would log the driver's error, which names the database host.
      this.logger.warn('Purging expired rate-limit windows failed; retrying in one minute.');
    }
  }

  /** The date is part of the input, so that keys of one address cannot be linked across days. */
  private createClientKey(clientAddress: string, nowMs: number): Buffer {
    return createHmac('sha256', this.config.get('RATE_LIMIT_SECRET', { infer: true }))
      .update(`${formatUtcDate(nowMs)} ${clientAddress}`)
      .digest();
  }
}
