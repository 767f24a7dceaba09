import { Get, Param, Put, Req, Res } from "@nestjs/common";
import { ApiHeader } from "@nestjs/swagger";
import type { Request, Response } from "express";

import type { Actor } from "../audit/actor.js";
import { CurrentActor, IntegrationController } from "../auth/access.decorators.js";
import { idSchema } from "../validation/common.schemas.js";
import { DownloadsService } from "./downloads.service.js";
import { DownloadOperation, UploadOperation } from "./file-operations.decorators.js";
import type { StoredFile } from "./files.schemas.js";
import { parseContentHash, readUploadBody } from "./upload-request.js";
import { INTEGRATION_UPLOADER_ID, UploadsService } from "./uploads.service.js";

@IntegrationController("files")
export class FilesIntegrationController {
  constructor(
    private readonly uploadsService: UploadsService,
    private readonly downloadsService: DownloadsService,
  ) {}

  @Put(":versionId")
  @UploadOperation("uploadIntegrationFile")
  @ApiHeader({ name: "X-Content-SHA256", required: false })
  uploadFile(
    @Param("versionId", { schema: idSchema }) versionId: string,
    @Req() request: Request,
  ): Promise<StoredFile> {
    const hashHeader = request.get("X-Content-SHA256");
    return this.uploadsService.storeUpload(
      { uploaderId: INTEGRATION_UPLOADER_ID, id: versionId },
      readUploadBody(request),
      hashHeader === undefined ? undefined : parseContentHash(hashHeader),
    );
  }

  @Get(":storageKey")
  @DownloadOperation("downloadIntegrationFile")
  downloadFile(
    @CurrentActor() actor: Actor,
    @Param("storageKey", { schema: idSchema }) storageKey: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    return this.downloadsService.sendFile({ storageKey, actor, readerId: null }, request, response);
  }
}
