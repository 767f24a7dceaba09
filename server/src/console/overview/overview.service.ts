import { access, constants, mkdir, statfs } from "node:fs/promises";

import { Injectable, Logger } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { ApiKeysService } from "../../api-keys/api-keys.service.js";
import { AuthoritiesService } from "../../certificates/authorities.service.js";
import { Configuration } from "../../config/configuration.js";
import { Database } from "../../database/database.js";
import { employees } from "../../employees/employees.tables.js";
import { LicencesService, type LicenceUsage } from "../../licences/licences.service.js";
import {
  OrganisationService,
  type OrganisationState,
} from "../../organisation/organisation.service.js";
import { ProblemError } from "../../problems/problem-error.js";

export type Overview = {
  usage: LicenceUsage;
  organisation: OrganisationState;
  activeEmployeeCount: number;
  lastBackendContact: Date | null;
  /** Null when FILE_DIRECTORY is not writable. */
  freeBytes: number | null;
  signingState: "ready" | "noAuthority" | "keyUnreadable";
};

@Injectable()
export class OverviewService {
  private readonly logger = new Logger(OverviewService.name);

  constructor(
    private readonly configuration: Configuration,
    private readonly database: Database,
    private readonly licencesService: LicencesService,
    private readonly organisationService: OrganisationService,
    private readonly apiKeysService: ApiKeysService,
    private readonly authoritiesService: AuthoritiesService,
  ) {}

  async loadOverview(): Promise<Overview> {
    return {
      usage: await this.licencesService.getUsage(),
      organisation: await this.organisationService.getState(),
      activeEmployeeCount: await this.database.$count(employees, eq(employees.active, true)),
      lastBackendContact: await this.apiKeysService.getLastBackendContact(),
      freeBytes: await this.measureFreeBytes(),
      signingState: await this.checkSigning(),
    };
  }

  private async checkSigning(): Promise<Overview["signingState"]> {
    const issuer = (await this.authoritiesService.listAuthorities()).find(({ hasKey }) => hasKey);
    if (!issuer || issuer.validTo < new Date()) return "noAuthority";
    try {
      await this.authoritiesService.loadIssuingAuthority();
      return "ready";
    } catch (error) {
      if (error instanceof ProblemError) return "keyUnreadable";
      throw error;
    }
  }

  private async measureFreeBytes(): Promise<number | null> {
    const directory = this.configuration.settings.FILE_DIRECTORY;
    try {
      await mkdir(directory, { recursive: true });
      await access(directory, constants.W_OK);
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    } catch (error) {
      this.logger.error({ err: error }, "FILE_DIRECTORY is not writable");
      return null;
    }
  }
}
