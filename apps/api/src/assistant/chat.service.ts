import type { AssistantAnswer, ChatMessage } from "@ips/shared/contracts/assistant";
import type { Page, PageQuery } from "@ips/shared/contracts/common";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, lt } from "drizzle-orm";
import { MAX, v7 } from "uuid";
import { AccountsService } from "../accounts/accounts.service";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { idKey, readCursor, toPage } from "../common/paging";
import { Answerer } from "./answerer";
import { chatMessages } from "./assistant.tables";

@Injectable()
export class ChatService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly answerer: Answerer,
  ) {}

  ask(userId: string, question: string): Promise<AssistantAnswer> {
    return this.database.transaction(async (tx) => {
      // Held, so that no message is saved after an erasure.
      const user = await this.accounts.lock(tx, userId);
      const { text, cited = [] } = await this.answerer.answer(user, question);
      const at = this.clock.now();
      await tx.insert(chatMessages).values([
        { id: v7(), userId, role: "user", text: question, cited: [], at },
        { id: v7(), userId, role: "assistant", text, cited, at },
      ]);
      return { answer: text, citedShipmentNumbers: cited.map(({ number }) => number) };
    });
  }

  /** Newest first. */
  async history(userId: string, { limit, cursor }: PageQuery): Promise<Page<ChatMessage>> {
    const [before] = readCursor(cursor, idKey) ?? [MAX];
    const rows = await this.database.orm
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.userId, userId), lt(chatMessages.id, before)))
      .orderBy(desc(chatMessages.id))
      .limit(limit + 1);
    const messages = rows.map(({ id, role, text, cited, at }) => ({
      id,
      role,
      text,
      cited,
      at: at.toISOString(),
    }));
    return toPage(messages, limit, ({ id }) => [id]);
  }
}
