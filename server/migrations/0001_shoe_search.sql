-- The rowid is the shoe's popularity rank, so matches stream in result order without a sort.
CREATE VIRTUAL TABLE shoe_search USING fts5(
  name_terms,
  detail_terms,
  sku_terms,
  content = '',
  contentless_delete = 1,
  prefix = '1 2 3 4 5 6'
);
--> statement-breakpoint
CREATE TRIGGER shoe_search_insert AFTER INSERT ON shoes
BEGIN
  INSERT INTO shoe_search (rowid, name_terms, detail_terms, sku_terms)
  VALUES (NEW.popularity_rank, NEW.name_terms, NEW.detail_terms, NEW.sku_terms);
END;
--> statement-breakpoint
CREATE TRIGGER shoe_search_update AFTER UPDATE OF name_terms, detail_terms, sku_terms ON shoes
BEGIN
  UPDATE shoe_search
  SET name_terms = NEW.name_terms, detail_terms = NEW.detail_terms, sku_terms = NEW.sku_terms
  WHERE rowid = NEW.popularity_rank;
END;
--> statement-breakpoint
CREATE TRIGGER shoe_search_delete AFTER DELETE ON shoes
BEGIN
  DELETE FROM shoe_search WHERE rowid = OLD.popularity_rank;
END;
--> statement-breakpoint
INSERT INTO catalogue_state (revision, ranked_at) VALUES (hex(randomblob(8)), 0);
--> statement-breakpoint
-- The revision is random because a counter would repeat a value after a rollback.
CREATE TRIGGER catalogue_revision_insert AFTER INSERT ON shoes WHEN NEW.status = 'approved'
BEGIN
  UPDATE catalogue_state SET revision = hex(randomblob(8));
END;
--> statement-breakpoint
CREATE TRIGGER catalogue_revision_update AFTER UPDATE ON shoes
BEGIN
  UPDATE catalogue_state SET revision = hex(randomblob(8));
END;
