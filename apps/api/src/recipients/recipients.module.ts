import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { OfficeModule } from "../office/office.module";
import { RecipientsController } from "./recipients.controller";
import { RecipientsService } from "./recipients.service";

@Module({
  imports: [AccountsModule, OfficeModule],
  controllers: [RecipientsController],
  providers: [RecipientsService],
  exports: [RecipientsService],
})
export class RecipientsModule {}
