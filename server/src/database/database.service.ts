import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createPool, type Pool, type QueryResult } from 'mysql2/promise';
import { firstValueFrom, from, timeout } from 'rxjs';
import type { ServerConfig } from '../config/environment';
import { ApiError } from '../http/api-error';

const QUERY_TIMEOUT_MS = 4000;

type SqlValue = string | number | Buffer;

/** The pool connects on demand, so the server starts without MySQL and recovers when it returns. */
@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly pool: Pool;

  constructor(config: ConfigService<ServerConfig, true>) {
    this.pool = createPool({
      uri: config.get('DATABASE_URL', { infer: true }),
      connectTimeout: QUERY_TIMEOUT_MS,
    });
  }

  /** Runs one statement in autocommit mode. Any failure rejects with `database_unavailable`. */
  async query<Result extends QueryResult>(sql: string, values: SqlValue[] = []): Promise<Result> {
    try {
      // mysql2's own timeouts do not cover the wait in the pool's queue.
      const result = from(this.queryPool<Result>(sql, values)).pipe(timeout(QUERY_TIMEOUT_MS));
      return await firstValueFrom(result);
    } catch (cause) {
      throw new ApiError('database_unavailable', { cause });
    }
  }

  async onApplicationShutdown(): Promise<void> {
    // Rejects if a connection is already broken, which must not fail the shutdown.
    await Promise.allSettled([this.pool.end()]);
  }

  private async queryPool<Result extends QueryResult>(
    sql: string,
    values: SqlValue[],
  ): Promise<Result> {
    const connection = await this.pool.getConnection();
    try {
      const [result] = await connection.query<Result>({ sql, timeout: QUERY_TIMEOUT_MS }, values);
      connection.release();
      return result;
    } catch (error) {
      // After a timeout the connection still awaits its reply and would block the next statement.
      connection.destroy();
      throw error;
    }
  }
}
