ALTER TABLE "timeline_entries" DROP CONSTRAINT "timeline_entries_shipment_id_progress_shipment_id_fk";
--> statement-breakpoint
-- Leaves room on each page for a new version of every row, as a container's move needs.
ALTER TABLE progress SET (fillfactor = 45);
