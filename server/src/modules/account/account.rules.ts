export const USERNAME_RULE = {
  pattern: '^[A-Za-z0-9_.]{3,20}$',
  maxLength: 20,
  message: 'Use 3 to 20 letters, numbers, dots or underscores.',
};

export const MAX_FAVOURITE_BRANDS = 30;
