import {
  type PasswordReset,
  passwordResetSchema,
  refreshSchema,
  type SignedIn,
  signedInSchema,
  type SignIn,
  signInSchema,
  type SignUp,
  signUpSchema,
} from "@ips/shared/contracts/accounts";
import { Body, Controller, Post } from "@nestjs/common";
import { Public } from "../auth/access";
import { CallerAddress } from "../auth/caller-address";
import { Sessions } from "../auth/sessions";
import { Answers, AnswersNothing } from "../common/answers";
import { CredentialsService } from "./credentials.service";
import { toSignedIn } from "./profile";

@Controller("auth")
@Public()
export class SignInController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly sessions: Sessions,
  ) {}

  @Post("signup")
  @Answers(signedInSchema, 201)
  async signUp(
    @Body({ schema: signUpSchema }) body: SignUp,
    @CallerAddress() address: string,
  ): Promise<SignedIn> {
    return toSignedIn(await this.credentials.signUp(body, address));
  }

  @Post("signin")
  @Answers(signedInSchema)
  async signIn(
    @Body({ schema: signInSchema }) body: SignIn,
    @CallerAddress() address: string,
  ): Promise<SignedIn> {
    return toSignedIn(await this.credentials.signIn(body, address));
  }

  @Post("refresh")
  @Answers(signedInSchema)
  async refresh(@Body({ schema: refreshSchema }) body: { refreshToken: string }): Promise<SignedIn> {
    return toSignedIn(await this.sessions.refresh(body.refreshToken));
  }

  @Post("signout")
  @AnswersNothing()
  signOut(@Body({ schema: refreshSchema }) body: { refreshToken: string }): Promise<void> {
    return this.sessions.signOut(body.refreshToken);
  }

  @Post("reset-password")
  @Answers(signedInSchema)
  async resetPassword(
    @Body({ schema: passwordResetSchema }) body: PasswordReset,
    @CallerAddress() address: string,
  ): Promise<SignedIn> {
    return toSignedIn(await this.credentials.resetPassword(body, address));
  }
}
