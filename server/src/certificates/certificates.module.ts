import { Module } from "@nestjs/common";

import { AuthModule } from "../auth/auth.module.js";
import { DevicesModule } from "../devices/devices.module.js";
import { AuthoritiesService } from "./authorities.service.js";
import { CertificatesController } from "./certificates.controller.js";
import { CertificatesService } from "./certificates.service.js";
import { IssuanceService } from "./issuance.service.js";
import { RevocationService } from "./revocation.service.js";

const services = [AuthoritiesService, CertificatesService, IssuanceService, RevocationService];

@Module({
  imports: [AuthModule, DevicesModule],
  controllers: [CertificatesController],
  providers: services,
  exports: services,
})
export class CertificatesModule {}
