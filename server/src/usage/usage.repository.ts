import { Injectable } from '@nestjs/common';
import type { ResultSetHeader } from 'mysql2/promise';
import { DatabaseService } from '../database/database.service';

/** Every statement is atomic on its own. Combining them in a transaction causes deadlocks. */
@Injectable()
export class UsageRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the client's request count in the window, including this request. */
  async incrementClientCount(clientKey: Buffer, windowEndMs: number): Promise<number> {
    // LAST_INSERT_ID(expression) returns the new count as the statement's insertId.
    const { insertId } = await this.database.query<ResultSetHeader>(
      `INSERT INTO rate_limit_windows (window_end_ms, client_key, request_count)
       VALUES (?, ?, LAST_INSERT_ID(1))
       ON DUPLICATE KEY UPDATE request_count = LAST_INSERT_ID(request_count + 1)`,
      [windowEndMs, clientKey],
    );
    return insertId;
  }

  async deleteExpiredWindows(nowMs: number): Promise<void> {
    await this.database.query('DELETE FROM rate_limit_windows WHERE window_end_ms <= ?', [nowMs]);
  }

  /** Returns false, and counts nothing, if the date's count has reached `budget`. */
  async incrementDailyCount(usageDate: string, budget: number): Promise<boolean> {
    if (await this.incrementExistingDailyCount(usageDate, budget)) return true;

    await this.database.query(
      `INSERT INTO daily_usage (usage_date, request_count) VALUES (?, 0)
       ON DUPLICATE KEY UPDATE request_count = request_count`,
      [usageDate],
    );
    return this.incrementExistingDailyCount(usageDate, budget);
  }

  private async incrementExistingDailyCount(usageDate: string, budget: number): Promise<boolean> {
    const { affectedRows } = await this.database.query<ResultSetHeader>(
      `UPDATE daily_usage SET request_count = request_count + 1
       WHERE usage_date = ? AND request_count < ?`,
      [usageDate, budget],
    );
    return affectedRows === 1;
  }
}
