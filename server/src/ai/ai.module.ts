import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { seconds, ThrottlerModule } from '@nestjs/throttler';
import type { ServerConfig } from '../config/environment';
import { RateLimitStorage } from '../usage/rate-limit.storage';
import { UsageModule } from '../usage/usage.module';
import { AiController } from './ai.controller';
import { AiService } from './ai.service';
import { AiProvider } from './provider/ai.provider';

@Module({
  imports: [
    UsageModule,
    ThrottlerModule.forRootAsync({
      imports: [UsageModule],
      inject: [ConfigService, RateLimitStorage],
      useFactory: (config: ConfigService<ServerConfig, true>, storage: RateLimitStorage) => ({
        storage,
        // The default key includes the handler's name; both endpoints share one limit.
        generateKey: (_context, clientAddress) => clientAddress,
        throttlers: [
          {
            limit: config.get('RATE_LIMIT_MAX_REQUESTS', { infer: true }),
            ttl: seconds(config.get('RATE_LIMIT_WINDOW_SECONDS', { infer: true })),
          },
        ],
      }),
    }),
  ],
  controllers: [AiController],
  providers: [AiService],
})
export class AiModule {
  static register(aiProvider: AiProvider): DynamicModule {
    return { module: AiModule, providers: [{ provide: AiProvider, useValue: aiProvider }] };
  }
}
