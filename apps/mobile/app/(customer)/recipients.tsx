import type { ReactElement } from "react";
import { useOffice } from "../../src/query/office";
import { useRecipients } from "../../src/query/recipients";
import { RecipientsView } from "../../src/ui/recipients/RecipientsView";

export default function RecipientsRoute(): ReactElement {
  return <RecipientsView {...useRecipients()} office={useOffice()} />;
}
