import { Global, Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { Database } from "../adapters/database/database";
import { AccessGuard } from "./access-guard";
import { AccessTokens } from "./access-tokens";
import { CallRate } from "./call-rate";
import { EndedSessions } from "./ended-sessions";
import { Sessions } from "./sessions";
import { SigningKey } from "./signing-key";
import { Throttle } from "./throttle";

@Global()
@Module({
  providers: [
    { provide: SigningKey, useFactory: SigningKey.load, inject: [Database] },
    { provide: APP_GUARD, useClass: AccessGuard },
    AccessTokens,
    CallRate,
    EndedSessions,
    Sessions,
    Throttle,
  ],
  exports: [EndedSessions, Sessions, Throttle],
})
export class AuthModule {}
