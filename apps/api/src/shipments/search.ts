import { readShipmentNumber } from "@ips/shared/shipment-numbers";
import { bareCode, folded } from "@ips/shared/typed-text";
import { type SQL, sql } from "drizzle-orm";
import { users } from "../accounts/accounts.tables";
import { phoneDigits, usersMatching } from "../accounts/user-search";
import { containing } from "../adapters/database/patterns";

function onShipment(search: string): SQL[] {
  const number = readShipmentNumber(search);
  if (number && /zw/i.test(search)) return [sql`s.search_text like ${containing(folded(number))}`];
  const digits = phoneDigits(search);
  const words = digits
    ? [digits]
    : search
        .split(/[\s,]+/)
        .map(folded)
        .filter(Boolean);
  if (words.length === 0) return [];
  return [
    sql.join(
      words.map((word) => sql`s.search_text like ${containing(word)}`),
      sql` and `,
    ),
  ];
}

/** Lists the contents first. Otherwise the planner walks back through every newer shipment to reach an old container's. */
function inContainer(numberStart: string): SQL {
  return sql`s.id = any(array(select id from shipments
    where container_id = any(array(select id from containers where number like ${`${numberStart}%`}))))`;
}

/** The ways in which `shipments s` can match a search. They are run apart, so that each can use its own index. */
export function searchConditions(search: string): SQL[] {
  const code = bareCode(search);
  return [
    ...onShipment(search),
    sql`s.owner_id in (select ${users.id} from ${users} where ${usersMatching(search)})`,
    sql`s.id = (select shipment_id from seals where bare_code = ${code})`,
    ...(/^[A-Z]{4}\d+$/.test(code) ? [inContainer(code)] : []),
  ];
}
