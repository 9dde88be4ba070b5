import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const MAX_OCR_TEXT_LENGTH = 20_000;
export const MAX_TODO_COUNT = 50;
export const MAX_TODO_LENGTH = 200;

/** The JPEG signature FF D8 FF in base64. */
const JPEG_BASE64_PREFIX = '/9j/';

export class BoardRequest extends createZodDto(
  z.object({
    ocrText: z.string().max(MAX_OCR_TEXT_LENGTH).describe('The recognised text. May be empty.'),
    image: z
      .base64()
      .refine((image) => image.startsWith(JPEG_BASE64_PREFIX))
      .describe('A JPEG in padded base64, without a data URL prefix.'),
  }),
) {}

export class SummaryResponse extends createZodDto(z.object({ summary: z.string().min(1) })) {}

export class TodosResponse extends createZodDto(
  z.object({ todos: z.array(z.string().min(1).max(MAX_TODO_LENGTH)).max(MAX_TODO_COUNT) }),
) {}
