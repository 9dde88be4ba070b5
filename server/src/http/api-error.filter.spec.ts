import { type ArgumentsHost, Logger } from '@nestjs/common';
import { ApiErrorFilter } from './api-error.filter';

it('reduces an unexpected error to its class name', () => {
  const logError = jest.spyOn(Logger.prototype, 'error').mockImplementation();
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  const host = { switchToHttp: () => ({ getResponse: () => response }) } as ArgumentsHost;

  new ApiErrorFilter().catch(new TypeError('board content'), host);

  expect(logError.mock.calls).toEqual([[{ code: 'internal_error', cause: { type: 'TypeError' } }]]);
  expect(response.json.mock.calls).toEqual([
    [{ statusCode: 500, code: 'internal_error', message: 'An unexpected error occurred.' }],
  ]);
});
