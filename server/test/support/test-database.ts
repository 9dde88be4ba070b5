import { createConnection, type RowDataPacket } from 'mysql2/promise';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL!;

export async function queryRows(sql: string, databaseUrl = TEST_DATABASE_URL) {
  const connection = await createConnection({ uri: databaseUrl, dateStrings: true });
  const [rows] = await connection.query<RowDataPacket[]>(sql).finally(() => connection.end());
  return rows;
}

export async function clearCounters() {
  await queryRows('DELETE FROM rate_limit_windows');
  await queryRows('DELETE FROM daily_usage');
}
