import { Module } from "@nestjs/common";

import { NoticesIntegrationController } from "./notices-integration.controller.js";
import { NoticesService } from "./notices.service.js";
import { NotificationsService } from "./notifications.service.js";

@Module({
  controllers: [NoticesIntegrationController],
  providers: [NoticesService, NotificationsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
