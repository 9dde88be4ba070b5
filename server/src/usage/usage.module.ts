import { Module } from '@nestjs/common';
import { DatabaseModule } from '../database/database.module';
import { BudgetService } from './budget.service';
import { RateLimitStorage } from './rate-limit.storage';
import { UsageRepository } from './usage.repository';

@Module({
  imports: [DatabaseModule],
  providers: [UsageRepository, BudgetService, RateLimitStorage],
  exports: [BudgetService, RateLimitStorage],
})
export class UsageModule {}
