import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ZodValidationPipe } from 'nestjs-zod';
import { AiModule } from './ai/ai.module';
import type { AiProvider } from './ai/provider/ai.provider';
import type { ServerConfig } from './config/environment';
import { HealthModule } from './health/health.module';
import { ApiErrorFilter } from './http/api-error.filter';

@Module({
  imports: [ScheduleModule.forRoot(), HealthModule],
  providers: [
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class AppModule {
  static register(config: ServerConfig, aiProvider: AiProvider): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          validatePredefined: false,
          load: [() => config],
        }),
        AiModule.register(aiProvider),
      ],
    };
  }
}
