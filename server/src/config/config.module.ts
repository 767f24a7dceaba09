import { Global, Module } from "@nestjs/common";

import { Configuration, loadConfiguration } from "./configuration.js";

@Global()
@Module({
  providers: [{ provide: Configuration, useFactory: loadConfiguration }],
  exports: [Configuration],
})
export class ConfigModule {}
