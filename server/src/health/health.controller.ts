import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import { ErrorResponse } from '../http/api-error';
import { HealthResponse } from './health.dto';
import { HealthService } from './health.service';

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @ApiOkResponse({ type: HealthResponse, description: 'The server is ready.' })
  @ApiServiceUnavailableResponse({
    type: ErrorResponse,
    description: 'MySQL is unreachable or not migrated.',
  })
  checkReadiness(): Promise<HealthResponse> {
    return this.healthService.checkReadiness();
  }
}
