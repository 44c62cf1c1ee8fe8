CREATE TRIGGER item_locks_exclusive BEFORE INSERT ON item_locks
WHEN EXISTS (
  SELECT 1 FROM item_locks
  JOIN trades ON trades.id IN (item_locks.trade_id, NEW.trade_id)
  WHERE item_locks.item_id = NEW.item_id
    AND trades.status NOT IN ('failed', 'refunded', 'cancelled')
)
BEGIN
  SELECT RAISE(ABORT, 'An open trade cannot share an item lock');
END;
--> statement-breakpoint
CREATE TRIGGER item_locks_mirror_insert AFTER INSERT ON item_locks
BEGIN
  UPDATE closet_items SET lock_trade_id = NEW.trade_id WHERE id = NEW.item_id;
END;
--> statement-breakpoint
CREATE TRIGGER item_locks_mirror_delete AFTER DELETE ON item_locks
BEGIN
  UPDATE closet_items
  SET lock_trade_id = (SELECT max(trade_id) FROM item_locks WHERE item_id = OLD.item_id)
  WHERE id = OLD.item_id;
END;
