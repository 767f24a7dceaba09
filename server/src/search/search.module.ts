import { Module, type OnModuleInit } from "@nestjs/common";

import { EmployeesModule } from "../employees/employees.module.js";
import { EmployeesService } from "../employees/employees.service.js";
import { refreshSearchText } from "./search-text-refresh.js";
import { SearchController } from "./search.controller.js";
import { SearchService } from "./search.service.js";

@Module({ imports: [EmployeesModule], controllers: [SearchController], providers: [SearchService] })
export class SearchModule implements OnModuleInit {
  constructor(private readonly employeesService: EmployeesService) {}

  onModuleInit(): void {
    this.employeesService.registerRenameHandler(refreshSearchText);
  }
}
