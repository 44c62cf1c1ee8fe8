export const MAX_ADDRESS_LINE_LENGTH = 50;

export const POSTAL_CODE_RULE = {
  pattern: '^\\d{5}(-?\\d{4})?$',
  message: 'Enter a 5-digit ZIP code.',
};

/** USPS codes of the 50 states, the District of Columbia and Puerto Rico. */
export const STATE_CODES = (
  'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS ' +
  'MT NC ND NE NH NJ NM NV NY OH OK OR PA PR RI SC SD TN TX UT VA VT WA WI WV WY'
).split(' ');
