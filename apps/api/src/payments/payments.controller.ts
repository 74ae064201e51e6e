import { type Page, pageOf, type PageQuery, pageQuerySchema } from "@ips/shared/contracts/common";
import {
  type FileKey,
  fileKeySchema,
  type PaymentProof,
  paymentProofSchema,
  type ProofRejection,
  proofRejectionSchema,
  type ProofToReview,
  proofToReviewSchema,
} from "@ips/shared/contracts/files";
import { Body, Controller, Get, Post, Put, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { PaymentsService } from "./payments.service";

@Controller()
@Roles("staff")
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Put("shipments/:id/payment-proof")
  @Roles("customer")
  @Answers(paymentProofSchema)
  submit(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: fileKeySchema }) body: FileKey,
  ): Promise<PaymentProof> {
    return this.payments.submit(caller, id, body.fileKey);
  }

  @Post("shipments/:id/payment-proof/approve")
  @Answers(paymentProofSchema)
  approve(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: fileKeySchema }) body: FileKey,
  ): Promise<PaymentProof> {
    return this.payments.review(caller, id, body.fileKey, { status: "approved" });
  }

  @Post("shipments/:id/payment-proof/reject")
  @Answers(paymentProofSchema)
  reject(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: proofRejectionSchema }) body: ProofRejection,
  ): Promise<PaymentProof> {
    return this.payments.review(caller, id, body.fileKey, { status: "rejected", reason: body.reason });
  }

  @Get("payment-proofs")
  @Answers(pageOf(proofToReviewSchema))
  queue(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ProofToReview>> {
    return this.payments.queue(query);
  }
}
