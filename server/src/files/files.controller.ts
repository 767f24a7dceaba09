import { Get, Param, Put, Req, Res } from "@nestjs/common";
import { ApiHeader } from "@nestjs/swagger";
import type { Request, Response } from "express";

import type { Actor } from "../audit/actor.js";
import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { idSchema } from "../validation/common.schemas.js";
import { DownloadsService } from "./downloads.service.js";
import { DownloadOperation, UploadOperation } from "./file-operations.decorators.js";
import type { StoredFile } from "./files.schemas.js";
import { parseContentHash, readUploadBody } from "./upload-request.js";
import { UploadsService } from "./uploads.service.js";

@AppController("files")
export class FilesController {
  constructor(
    private readonly uploadsService: UploadsService,
    private readonly downloadsService: DownloadsService,
  ) {}

  @Put(":versionId")
  @UploadOperation("uploadFile")
  @ApiHeader({ name: "X-Content-SHA256", required: true })
  uploadFile(
    @CurrentCaller() caller: Caller,
    @Param("versionId", { schema: idSchema }) versionId: string,
    @Req() request: Request,
  ): Promise<StoredFile> {
    return this.uploadsService.storeUpload(
      { uploaderId: caller.employeeId, id: versionId },
      readUploadBody(request),
      parseContentHash(request.get("X-Content-SHA256")),
    );
  }

  @Get(":storageKey")
  @DownloadOperation("downloadFile")
  downloadFile(
    @CurrentCaller() { employeeId }: Caller,
    @Param("storageKey", { schema: idSchema }) storageKey: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const actor: Actor = { actorType: "employee", actorId: employeeId };
    const download = { storageKey, actor, readerId: employeeId };
    return this.downloadsService.sendFile(download, request, response);
  }
}
