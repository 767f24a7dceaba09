import { Module } from "@nestjs/common";

import { CertificatesModule } from "../certificates/certificates.module.js";
import { DocumentsModule } from "../documents/documents.module.js";
import { FilesModule } from "../files/files.module.js";
import { SignatureStore } from "./signature-store.js";
import { SignaturesController } from "./signatures.controller.js";
import { SignaturesService } from "./signatures.service.js";
import { SigningTargetService } from "./signing-target.service.js";

@Module({
  imports: [CertificatesModule, DocumentsModule, FilesModule],
  controllers: [SignaturesController],
  providers: [SignaturesService, SigningTargetService, SignatureStore],
})
export class SignaturesModule {}
