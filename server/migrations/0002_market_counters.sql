-- Triggers keep the market counters equal to their rows, whichever module writes those rows.
CREATE TRIGGER closet_items_market_insert AFTER INSERT ON closet_items
WHEN NEW.is_public AND NEW.willingness <= 2
BEGIN
  INSERT INTO shoe_stats (shoe_id, supply) VALUES (NEW.shoe_id, 1)
  ON CONFLICT DO UPDATE SET supply = supply + 1;
  INSERT INTO shoe_size_stats (shoe_id, size_us, available_count)
  SELECT NEW.shoe_id, NEW.size_us, 1 WHERE NEW.is_requestable
  ON CONFLICT DO UPDATE SET available_count = available_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER closet_items_market_delete AFTER DELETE ON closet_items
WHEN OLD.is_public AND OLD.willingness <= 2
BEGIN
  UPDATE shoe_stats SET supply = supply - 1 WHERE shoe_id = OLD.shoe_id;
  UPDATE shoe_size_stats SET available_count = available_count - 1
  WHERE OLD.is_requestable AND shoe_id = OLD.shoe_id AND size_us = OLD.size_us;
END;
--> statement-breakpoint
CREATE TRIGGER closet_items_supply_update AFTER UPDATE ON closet_items
WHEN (OLD.shoe_id, OLD.is_public AND OLD.willingness <= 2)
  <> (NEW.shoe_id, NEW.is_public AND NEW.willingness <= 2)
BEGIN
  UPDATE shoe_stats SET supply = supply - 1
  WHERE OLD.is_public AND OLD.willingness <= 2 AND shoe_id = OLD.shoe_id;
  INSERT INTO shoe_stats (shoe_id, supply)
  SELECT NEW.shoe_id, 1 WHERE NEW.is_public AND NEW.willingness <= 2
  ON CONFLICT DO UPDATE SET supply = supply + 1;
END;
--> statement-breakpoint
CREATE TRIGGER closet_items_availability_update AFTER UPDATE ON closet_items
WHEN (OLD.shoe_id, OLD.size_us, OLD.is_requestable) <> (NEW.shoe_id, NEW.size_us, NEW.is_requestable)
BEGIN
  UPDATE shoe_size_stats SET available_count = available_count - 1
  WHERE OLD.is_requestable AND shoe_id = OLD.shoe_id AND size_us = OLD.size_us;
  INSERT INTO shoe_size_stats (shoe_id, size_us, available_count)
  SELECT NEW.shoe_id, NEW.size_us, 1 WHERE NEW.is_requestable
  ON CONFLICT DO UPDATE SET available_count = available_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_items_demand_insert AFTER INSERT ON wishlist_items
BEGIN
  INSERT INTO shoe_stats (shoe_id, demand) VALUES (NEW.shoe_id, 1)
  ON CONFLICT DO UPDATE SET demand = demand + 1;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_items_demand_delete AFTER DELETE ON wishlist_items
BEGIN
  UPDATE shoe_stats SET demand = demand - 1 WHERE shoe_id = OLD.shoe_id;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_items_demand_update AFTER UPDATE OF shoe_id ON wishlist_items
BEGIN
  UPDATE shoe_stats SET demand = demand - 1 WHERE shoe_id = OLD.shoe_id;
  INSERT INTO shoe_stats (shoe_id, demand) VALUES (NEW.shoe_id, 1)
  ON CONFLICT DO UPDATE SET demand = demand + 1;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_sizes_demand_insert AFTER INSERT ON wishlist_sizes
BEGIN
  INSERT INTO shoe_size_stats (shoe_id, size_us, demand) VALUES (NEW.shoe_id, NEW.size_us, 1)
  ON CONFLICT DO UPDATE SET demand = demand + 1;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_sizes_demand_delete AFTER DELETE ON wishlist_sizes
BEGIN
  UPDATE shoe_size_stats SET demand = demand - 1
  WHERE shoe_id = OLD.shoe_id AND size_us = OLD.size_us;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_sizes_demand_update AFTER UPDATE OF shoe_id, size_us ON wishlist_sizes
BEGIN
  UPDATE shoe_size_stats SET demand = demand - 1
  WHERE shoe_id = OLD.shoe_id AND size_us = OLD.size_us;
  INSERT INTO shoe_size_stats (shoe_id, size_us, demand) VALUES (NEW.shoe_id, NEW.size_us, 1)
  ON CONFLICT DO UPDATE SET demand = demand + 1;
END;
--> statement-breakpoint
-- price_history is append-only.
CREATE TRIGGER price_history_count_insert AFTER INSERT ON price_history
BEGIN
  INSERT INTO shoe_size_stats (shoe_id, size_us, trade_count) VALUES (NEW.shoe_id, NEW.size_us, 1)
  ON CONFLICT DO UPDATE SET trade_count = trade_count + 1;
END;
