-- The balance follows the ledger, so the two cannot differ. Its check refuses an overdraft.
CREATE FUNCTION add_entry_to_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET points_balance = points_balance + NEW.amount WHERE id = NEW.user_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER follow_ledger AFTER INSERT ON points_entries
  FOR EACH ROW EXECUTE FUNCTION add_entry_to_balance();
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s cannot be changed this way', TG_TABLE_NAME), CONSTRAINT = TG_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER balance_only_from_ledger BEFORE UPDATE OF points_balance ON users
  FOR EACH ROW WHEN (pg_trigger_depth() = 0 AND NEW.points_balance <> OLD.points_balance)
  EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE ON points_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER lines_are_fixed BEFORE UPDATE OR DELETE ON order_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER totals_are_fixed
  AFTER UPDATE OF subtotal, discount, delivery_fee, total, points_spent, points_earned,
    venue_delivery_fee, saving, promotion_id, promotion ON orders
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

-- Every change to something that a server caches is announced on the channel "changes", at commit.
CREATE FUNCTION announce_everything() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', '*');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION announce_venue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', 'venue:' || coalesce(NEW.id, OLD.id));
  PERFORM pg_notify('changes', 'city:' || city) FROM unnest(ARRAY[OLD.city_id, NEW.city_id]) AS city
    WHERE city IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION announce_part_of_venue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', 'venue:' || id), pg_notify('changes', 'city:' || city_id)
    FROM venues WHERE id = coalesce(NEW.venue_id, OLD.venue_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION announce_rights() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', 'user:' || coalesce(NEW.user_id, OLD.user_id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION announce_reviews_of_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', 'venue:' || orders.venue_id)
    FROM orders JOIN reviews ON reviews.order_id = orders.id WHERE orders.user_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON cities
  FOR EACH STATEMENT EXECUTE FUNCTION announce_everything();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON venues
  FOR EACH ROW EXECUTE FUNCTION announce_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON menu_categories
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON dishes
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON promotions
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON reviews
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON venue_operators
  FOR EACH ROW EXECUTE FUNCTION announce_rights();
--> statement-breakpoint
CREATE TRIGGER announce AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce_rights();
--> statement-breakpoint
CREATE TRIGGER announce AFTER UPDATE OF name ON users
  FOR EACH ROW EXECUTE FUNCTION announce_reviews_of_author();
--> statement-breakpoint

INSERT INTO bonus_key VALUES (gen_random_uuid()::text || gen_random_uuid()::text);
