import { Module } from "@nestjs/common";

import { DeclaredRoutesController } from "./declared-routes.controller.js";

@Module({ controllers: [DeclaredRoutesController] })
export class AppModule {}
