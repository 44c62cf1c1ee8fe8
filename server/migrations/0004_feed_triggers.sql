-- A Following entry holds only pairs that are still public and still their owner's.
CREATE TRIGGER closet_items_activity_update AFTER UPDATE ON closet_items
WHEN OLD.is_public AND (NOT NEW.is_public OR NEW.owner_id <> OLD.owner_id)
BEGIN
  DELETE FROM activity_items WHERE item_id = OLD.id;
END;
--> statement-breakpoint
CREATE TRIGGER activity_items_insert AFTER INSERT ON activity_items
BEGIN
  UPDATE activities SET pair_count = pair_count + 1 WHERE id = NEW.activity_id;
END;
--> statement-breakpoint
CREATE TRIGGER activity_items_delete AFTER DELETE ON activity_items
BEGIN
  UPDATE activities SET pair_count = pair_count - 1 WHERE id = OLD.activity_id;
  DELETE FROM activities WHERE id = OLD.activity_id AND pair_count = 0;
END;
--> statement-breakpoint
CREATE TRIGGER wishlist_items_activity_delete AFTER DELETE ON wishlist_items
BEGIN
  DELETE FROM activities WHERE wishlist_shoe_id = OLD.shoe_id AND owner_id = OLD.owner_id;
END;
--> statement-breakpoint
-- A trade counts once for a shoe, however many of its pairs are that shoe.
CREATE TRIGGER price_history_trending_insert AFTER INSERT ON price_history
BEGIN
  INSERT INTO trending_trades (shoe_id, trade_id, at) VALUES (NEW.shoe_id, NEW.trade_id, NEW.at)
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER trending_trades_insert AFTER INSERT ON trending_trades
BEGIN
  INSERT INTO trending_shoes (shoe_id, trade_count) VALUES (NEW.shoe_id, 1)
  ON CONFLICT DO UPDATE SET trade_count = trade_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER trending_trades_delete AFTER DELETE ON trending_trades
BEGIN
  UPDATE trending_shoes SET trade_count = trade_count - 1 WHERE shoe_id = OLD.shoe_id;
  DELETE FROM trending_shoes WHERE shoe_id = OLD.shoe_id AND trade_count = 0;
END;
