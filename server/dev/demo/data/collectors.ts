interface DemoCollector {
  fullName: string;
  sizeUS: number;
  brands: string[];
}

export const COLLECTORS = {
  kicksbyjo: { fullName: 'Jo Rivera', sizeUS: 10.5, brands: ['Jordan', 'Nike', 'New Balance'] },
  tomlaces: { fullName: 'Tom Whitaker', sizeUS: 10.5, brands: ['Jordan', 'Nike', 'Vans'] },
  ana_heat: { fullName: 'Ana Sousa', sizeUS: 10.5, brands: ['Nike', 'New Balance', 'ASICS'] },
  solemara: { fullName: 'Mara Lindqvist', sizeUS: 11, brands: ['adidas', 'Jordan'] },
  dee_dunks: { fullName: 'Dee Okafor', sizeUS: 10.5, brands: ['Nike', 'Jordan'] },
  marcus_og: { fullName: 'Marcus Bell', sizeUS: 10.5, brands: ['Jordan', 'Converse'] },
  retro_ray: { fullName: 'Ray Castillo', sizeUS: 10.5, brands: ['Jordan', 'adidas'] },
  priya_pairs: { fullName: 'Priya Nair', sizeUS: 10.5, brands: ['New Balance', 'adidas', 'Nike'] },
  heatcheck_hal: { fullName: 'Hal Brennan', sizeUS: 10.5, brands: ['Nike', 'adidas'] },
  lacedbyleo: { fullName: 'Leo Marchetti', sizeUS: 10.5, brands: ['Jordan', 'New Balance'] },
  vault_vic: { fullName: 'Vic Tran', sizeUS: 10.5, brands: ['Jordan', 'Nike', 'Salomon'] },
  bigsam_soles: { fullName: 'Sam Adeyemi', sizeUS: 11, brands: ['Jordan', 'Nike'] },
  noah_nb: { fullName: 'Noah Feldman', sizeUS: 11, brands: ['New Balance', 'ASICS', 'Nike'] },
  crepcheck_cal: { fullName: 'Cal Murray', sizeUS: 11, brands: ['Nike', 'adidas'] },
  gumsole_gus: { fullName: 'Gus Petrakis', sizeUS: 10, brands: ['adidas', 'Vans', 'Nike'] },
  kenji_kicks: {
    fullName: 'Kenji Mori',
    sizeUS: 10,
    brands: ['ASICS', 'Onitsuka Tiger', 'Jordan'],
  },
  omar_on_air: { fullName: 'Omar Haddad', sizeUS: 10, brands: ['Nike', 'Jordan'] },
  toebox_theo: { fullName: 'Theo Grant', sizeUS: 10, brands: ['Jordan', 'Puma'] },
  deadstock_dan: { fullName: 'Dan Kowalski', sizeUS: 9.5, brands: ['Jordan', 'adidas'] },
  felix_fits: { fullName: 'Felix Romero', sizeUS: 9.5, brands: ['Nike', 'New Balance'] },
  ivy_insoles: { fullName: 'Ivy Chen', sizeUS: 9.5, brands: ['Salomon', 'ASICS', 'Jordan'] },
  mia_midsole: { fullName: 'Mia Dawson', sizeUS: 7, brands: ['Nike', 'adidas'] },
  zoe_hightops: { fullName: 'Zoe Baptiste', sizeUS: 7, brands: ['Jordan', 'Converse'] },
  the_sneaker_archives: {
    fullName: 'Walt Ingram',
    sizeUS: 11.5,
    brands: ['Jordan', 'Nike', 'adidas'],
  },
} satisfies Record<string, DemoCollector>;

export type Username = keyof typeof COLLECTORS;

export const USERNAMES = Object.keys(COLLECTORS) as Username[];

export const MAIN_USERNAME = 'kicksbyjo';

export const MAIN_FOLLOWEES: Username[] = [
  'tomlaces',
  'ana_heat',
  'vault_vic',
  'retro_ray',
  'marcus_og',
  'dee_dunks',
  'solemara',
  'kenji_kicks',
  'the_sneaker_archives',
];

/** `authenticator` records every demo verdict, so only `reviewer` can decide a review. */
export const AUTHENTICATOR_NAMES = ['authenticator', 'reviewer'] as const;

export type AccountName = Username | (typeof AUTHENTICATOR_NAMES)[number];

export const LOCATIONS = [
  { street: 'Alder Street', city: 'Portland', state: 'OR', postalCode: '97205' },
  { street: 'Linden Avenue', city: 'Chicago', state: 'IL', postalCode: '60614' },
  { street: 'Harbor Road', city: 'Brooklyn', state: 'NY', postalCode: '11211' },
  { street: 'Juniper Lane', city: 'Austin', state: 'TX', postalCode: '78704' },
  { street: 'Magnolia Drive', city: 'Atlanta', state: 'GA', postalCode: '30308' },
] as const;

export function formatDemoEmail(accountName: AccountName): string {
  return `${accountName}@crosslace.test`;
}
