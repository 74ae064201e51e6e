import {
  type PasswordChange,
  passwordChangeSchema,
  type Profile,
  type ProfilePatch,
  profilePatchSchema,
  profileSchema,
} from "@ips/shared/contracts/accounts";
import { ROLES } from "@ips/shared/people";
import { Body, Controller, Get, Patch, Post } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { CallerAddress } from "../auth/caller-address";
import { Answers, AnswersNothing } from "../common/answers";
import { NeverStored } from "../idempotency/idempotency";
import { AccountsService } from "./accounts.service";
import { CredentialsService } from "./credentials.service";
import { toProfile } from "./profile";

@Controller("me")
@Roles(...ROLES)
export class MeController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly credentials: CredentialsService,
  ) {}

  @Get()
  @Answers(profileSchema)
  async read(@Caller() caller: Actor): Promise<Profile> {
    return toProfile(await this.accounts.get(caller.id));
  }

  @Patch()
  @Answers(profileSchema)
  async edit(
    @Caller() caller: Actor,
    @Body({ schema: profilePatchSchema }) body: ProfilePatch,
  ): Promise<Profile> {
    return toProfile(await this.accounts.editProfile(caller.id, body));
  }

  @Post("password")
  @NeverStored()
  @AnswersNothing()
  changePassword(
    @Caller() caller: Actor,
    @Body({ schema: passwordChangeSchema }) body: PasswordChange,
    @CallerAddress() address: string,
  ): Promise<void> {
    return this.credentials.changePassword(caller, body, address);
  }

  @Post("deletion-request")
  @Answers(profileSchema)
  async requestDeletion(@Caller() caller: Actor): Promise<Profile> {
    return toProfile(await this.accounts.requestDeletion(caller.id));
  }
}
