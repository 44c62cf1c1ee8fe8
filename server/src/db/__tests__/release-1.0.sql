INSERT INTO users (id, username, created_at) VALUES ('owner', 'owner', 0), ('follower', 'follower', 0);
INSERT INTO follows (follower_id, followee_id, created_at) VALUES ('follower', 'owner', 0);

INSERT INTO shoes (
  id, sku, name, brand, colourway, nicknames, size_category, stock_image_url, estimated_value_cents,
  popularity_rank, name_terms, detail_terms, sku_terms, created_at
)
VALUES ('shoe', 'AA1000', 'Runner', 'Nike', 'White', '', 'men', '/stock-images/a', 20000, 1, '', '', '', 0);

-- pair-4 needs photos, so it is private and has no Following entry.
INSERT INTO closet_items (
  id, owner_id, shoe_id, size_us, condition, has_box, willingness, photo_urls, created_at
)
VALUES
  ('pair-1', 'owner', 'shoe', 10, 'deadstock', 1, 1, '[]', 1),
  ('pair-2', 'owner', 'shoe', 10, 'deadstock', 1, 1, '[]', 2),
  ('pair-3', 'owner', 'shoe', 10, 'deadstock', 1, 1, '[]', 3),
  ('pair-4', 'owner', 'shoe', 10, 'used', 1, 1, '[]', 4);

INSERT INTO activities (id, owner_id, created_at) VALUES ('entry-1', 'owner', 2), ('entry-2', 'owner', 5);
INSERT INTO activity_items (item_id, activity_id)
VALUES ('pair-1', 'entry-1'), ('pair-2', 'entry-1'), ('pair-3', 'entry-2');

INSERT INTO wishlist_items (id, owner_id, shoe_id, created_at) VALUES ('item', 'follower', 'shoe', 0);
INSERT INTO wishlist_sizes (owner_id, shoe_id, size_us) VALUES ('follower', 'shoe', 10);

INSERT INTO price_history (shoe_id, size_us, trade_id, cash_cents, value_cents, at)
VALUES ('shoe', 10, 'trade', 0, 21000, 0);
UPDATE shoe_size_stats SET median_value_cents = 21000;
