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
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON option_groups
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON options
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON legal_texts
  FOR EACH STATEMENT EXECUTE FUNCTION announce_everything();
--> statement-breakpoint

-- Locks the customer's row, and says whether one more order may wait. It is a function because its
-- count then sees the orders that committed while it waited for the lock, which a subquery would not.
CREATE FUNCTION admit_order(customer uuid, most_waiting bigint, placed_at timestamptz)
RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = customer AND deleted_at IS NULL AND NOT blocked FOR NO KEY UPDATE;
  IF NOT FOUND OR most_waiting IS NULL THEN RETURN FOUND; END IF;
  -- With the status in WHERE, the planner may walk everyone's waiting orders, believing them few.
  RETURN most_waiting > (SELECT count(*) FILTER (WHERE status = 'submitted') FROM orders
    WHERE user_id = customer AND respond_by > placed_at);
END $$;
