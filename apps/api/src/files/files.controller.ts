import { type FileKey, fileKeySchema } from "@ips/shared/contracts/files";
import { Controller, Get, Post, StreamableFile, UploadedFile, UseInterceptors } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiProduces } from "@nestjs/swagger";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { FilesService } from "./files.service";
import { UploadReader } from "./upload-reader";

@Controller()
export class FilesController {
  constructor(private readonly files: FilesService) {}

  @Post("uploads")
  @Roles("customer")
  @UseInterceptors(UploadReader)
  @ApiConsumes("multipart/form-data")
  @ApiBody({ schema: { type: "object", properties: { file: { type: "string", format: "binary" } } } })
  @Answers(fileKeySchema, 201)
  upload(@Caller() caller: Actor, @UploadedFile() file: Express.Multer.File): Promise<FileKey> {
    return this.files.store(caller, { contentType: file.mimetype, bytes: file.buffer });
  }

  @Get("files/:fileKey")
  @Roles("customer", "staff")
  @ApiProduces("application/pdf", "image/jpeg", "image/png")
  async download(@Caller() caller: Actor, @IdParam("fileKey") key: string): Promise<StreamableFile> {
    const { contentType, bytes } = await this.files.read(caller, key);
    const disposition = `attachment; filename="${key}.${contentType.split("/")[1]}"`;
    return new StreamableFile(bytes, { type: contentType, disposition });
  }
}
