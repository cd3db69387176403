-- A venue takes online orders only while it has an operator.
CREATE TRIGGER announce_to_customers AFTER INSERT OR DELETE ON venue_operators
  FOR EACH ROW EXECUTE FUNCTION announce_part_of_venue();
