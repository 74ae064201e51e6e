import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { DocumentsModule } from "../documents/documents.module";
import { FilesController } from "./files.controller";
import { FilesService } from "./files.service";

@Module({
  imports: [AccountsModule, DocumentsModule],
  controllers: [FilesController],
  providers: [FilesService],
})
export class FilesModule {}
