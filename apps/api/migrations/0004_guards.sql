CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'check_violation';
END $$;
--> statement-breakpoint
-- The rule is in WHEN, so a bulk move calls no function for the rows that keep it.
CREATE TRIGGER progress_goes_forward AFTER UPDATE OF status ON progress FOR EACH ROW
  WHEN (NEW.status <> OLD.status AND (NEW.status < OLD.status OR OLD.status >= 'delivered' OR NEW.version <= OLD.version))
  EXECUTE FUNCTION refuse_change('A stage only moves forward, with a new version');
--> statement-breakpoint
CREATE TRIGGER seals_are_not_edited AFTER UPDATE ON seals FOR EACH ROW
  WHEN (NEW.code <> OLD.code OR NEW.shipment_id <> OLD.shipment_id OR (OLD.voided_at IS NOT NULL AND NEW.voided_at IS NULL))
  EXECUTE FUNCTION refuse_change('A seal can be voided, never edited');
--> statement-breakpoint
-- Photos and PDFs are compressed already.
ALTER TABLE files ALTER COLUMN bytes SET STORAGE EXTERNAL;
