import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { HealthResponse } from './health.dto';

@Injectable()
export class HealthService {
  constructor(private readonly database: DatabaseService) {}

  async checkReadiness(): Promise<HealthResponse> {
    // Naming the tables makes an unmigrated database fail the check too.
    await this.database.query('SELECT 1 FROM rate_limit_windows, daily_usage LIMIT 0');
    return { status: 'ok' };
  }
}
