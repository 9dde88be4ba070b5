-- One row per client and fixed window. client_key is a daily-rotated HMAC-SHA256 of the address.
-- window_end_ms leads the primary key, so the purge is a range delete.
CREATE TABLE rate_limit_windows (
  window_end_ms BIGINT UNSIGNED NOT NULL,
  client_key BINARY(32) NOT NULL,
  request_count INT UNSIGNED NOT NULL,
  PRIMARY KEY (window_end_ms, client_key)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- One row per UTC date: the number of requests admitted to the AI provider.
CREATE TABLE daily_usage (
  usage_date DATE NOT NULL PRIMARY KEY,
  request_count INT UNSIGNED NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;
