import { type Office, officeSchema } from "@ips/shared/contracts/office";
import { ROLES } from "@ips/shared/people";
import { Body, Controller, Get, Put } from "@nestjs/common";
import { Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { OfficeService } from "./office.service";

@Controller("office")
export class OfficeController {
  constructor(private readonly office: OfficeService) {}

  @Get()
  @Roles(...ROLES)
  @Answers(officeSchema)
  read(): Promise<Office> {
    return this.office.read();
  }

  @Put()
  @Roles("staff")
  @Answers(officeSchema)
  save(@Body({ schema: officeSchema }) body: Office): Promise<Office> {
    return this.office.save(body);
  }
}
