import { Module, type OnModuleInit } from "@nestjs/common";

import { FilesModule } from "../files/files.module.js";
import { NotificationsModule } from "../notifications/notifications.module.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { DocumentAttachmentService } from "./document-attachment.service.js";
import { DocumentQueriesService } from "./document-queries.service.js";
import { DocumentsIntegrationController } from "./documents-integration.controller.js";
import { DocumentsController } from "./documents.controller.js";
import { DocumentsService } from "./documents.service.js";
import { DocumentCardService } from "./editing/document-card.service.js";
import { DocumentContentService } from "./editing/document-content.service.js";
import { markDocument } from "./editing/document-marks.js";
import { DocumentImportService } from "./import/document-import.service.js";

@Module({
  imports: [FilesModule, NotificationsModule],
  controllers: [DocumentsController, DocumentsIntegrationController],
  providers: [
    DocumentsService,
    DocumentAttachmentService,
    DocumentQueriesService,
    DocumentCardService,
    DocumentContentService,
    DocumentImportService,
  ],
  exports: [DocumentsService, DocumentAttachmentService],
})
export class DocumentsModule implements OnModuleInit {
  constructor(
    private readonly outboxService: OutboxService,
    private readonly cardService: DocumentCardService,
    private readonly contentService: DocumentContentService,
  ) {}

  onModuleInit(): void {
    const { outboxService, cardService, contentService } = this;
    outboxService.registerHandler("document", "create", (...item) =>
      contentService.createDocument(...item),
    );
    outboxService.registerHandler("documentVersion", "create", (...item) =>
      contentService.createVersion(...item),
    );
    outboxService.registerHandler("document", "update", (...item) =>
      cardService.editFields(...item),
    );
    outboxService.registerHandler("document", "delete", (...item) =>
      cardService.deleteDocument(...item),
    );
    outboxService.registerHandler("documentMark", "update", markDocument);
  }
}
