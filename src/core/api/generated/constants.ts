// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const SIGN_IN_CODE_LENGTH = 6 as const;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10 as const;
export const USERNAME_RULE = {"pattern":"^[A-Za-z0-9_.]{3,20}$","maxLength":20,"message":"Use 3 to 20 letters, numbers, dots or underscores."} as const;
export const TRUSTED_TRADE_COUNT = 5 as const;
export const MAX_ADDRESS_LINE_LENGTH = 50 as const;
export const POSTAL_CODE_RULE = {"pattern":"^\\d{5}(-?\\d{4})?$","message":"Enter a 5-digit ZIP code."} as const;
export const STATE_CODES = ["AK","AL","AR","AZ","CA","CO","CT","DC","DE","FL","GA","HI","IA","ID","IL","IN","KS","KY","LA","MA","MD","ME","MI","MN","MO","MS","MT","NC","ND","NE","NH","NJ","NM","NV","NY","OH","OK","OR","PA","PR","RI","SC","SD","TN","TX","UT","VA","VT","WA","WI","WV","WY"] as const;
export const DEFAULT_WOMEN_SIZE_OFFSET = 1.5 as const;
export const SHOE_LIMITS = {"maxBrandLength":40,"maxNameLength":120,"maxColourwayLength":120,"maxSkuLength":80,"maxQueryLength":120,"minValueCents":100,"maxValueCents":10000000} as const;
export const SIZE_SUFFIXES = {"men":"","women":"W","youth":"Y"} as const;
export const SIZES_BY_CATEGORY = {"men":[3,3.5,4,4.5,5,5.5,6,6.5,7,7.5,8,8.5,9,9.5,10,10.5,11,11.5,12,12.5,13,13.5,14,14.5,15,15.5,16,16.5,17,17.5,18],"women":[3,3.5,4,4.5,5,5.5,6,6.5,7,7.5,8,8.5,9,9.5,10,10.5,11,11.5,12,12.5,13,13.5,14,14.5,15,15.5,16,16.5,17,17.5,18],"youth":[3,3.5,4,4.5,5,5.5,6,6.5,7]} as const;
export const WOMEN_SIZE_OFFSETS = [{"brand":"adidas","offset":1}] as const;
export const LISTING_FIELDS = ["sizeUS","condition","hasBox","flawNote","photoUrls"] as const;
export const MAX_BULK_PAIR_COUNT = 200 as const;
export const MAX_FLAW_NOTE_LENGTH = 280 as const;
export const MAX_PHOTOS_PER_PAIR = 6 as const;
export const MAX_WANTED_BY_COUNT = 500 as const;
export const WILLINGNESS = {"open":1,"maybe":2,"untouchable":3} as const;
export const MAX_WISHLIST_SIZES = 10 as const;
export const ESTIMATE_TRADE_COUNT = 10 as const;
export const MIN_ESTIMATE_TRADE_COUNT = 3 as const;
export const MAX_PAIRS_PER_SIDE = 5 as const;
export const MAX_CASH_CENTS = 500000 as const;
export const OFFER_LIFETIME_HOURS = 72 as const;
export const MAX_SUPPORT_MESSAGE_LENGTH = 2000 as const;
export const API_SCHEMA_HASH = "851fc29e9d3a" as const;
