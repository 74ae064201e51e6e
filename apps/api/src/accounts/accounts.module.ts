import { Module } from "@nestjs/common";
import { AccountsService } from "./accounts.service";
import { CredentialsService } from "./credentials.service";
import { MeController } from "./me.controller";
import { SignInController } from "./sign-in.controller";
import { UsersController } from "./users.controller";

@Module({
  controllers: [SignInController, MeController, UsersController],
  providers: [AccountsService, CredentialsService],
  exports: [AccountsService],
})
export class AccountsModule {}
