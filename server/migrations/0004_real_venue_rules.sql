-- A venue takes online orders only while it has an operator.
CREATE TRIGGER announce_to_customers AFTER INSERT OR DELETE ON venue_operators
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE FUNCTION announce_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', 'user:' || NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce_block AFTER UPDATE OF blocked ON users
  FOR EACH ROW EXECUTE FUNCTION announce_user();
