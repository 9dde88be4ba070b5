import { ConsoleLogger } from '@nestjs/common';
import { ChatCompletionsProvider } from './ai/provider/chat-completions.provider';
import { parseProviderConfig, parseServerConfig } from './config/environment';
import { createApp, startListening } from './create-app';
import { runEntryPoint } from './run-entry-point';

runEntryPoint(async () => {
  const config = parseServerConfig(process.env);
  const aiProvider = new ChatCompletionsProvider(parseProviderConfig(process.env));
  const app = await createApp(config, aiProvider, new ConsoleLogger({ json: true }));
  await startListening(app, config);
});
