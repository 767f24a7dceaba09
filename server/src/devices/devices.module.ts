import { Module } from "@nestjs/common";

import { LicencesModule } from "../licences/licences.module.js";
import { DeviceRegistration } from "./device-registration.js";
import { DevicesService } from "./devices.service.js";

@Module({
  imports: [LicencesModule],
  providers: [DeviceRegistration, DevicesService],
  exports: [DeviceRegistration, DevicesService],
})
export class DevicesModule {}
