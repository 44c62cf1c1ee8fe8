import type { Username } from './collectors.js';
import type { ShoeKey } from './shoes.js';

/** `from` sends the offer and pays `cashDollars`. */
type PastTrade = [
  daysAgo: number,
  from: Username,
  fromShoe: ShoeKey,
  to: Username,
  toShoe: ShoeKey,
  cashDollars: number,
];

/** Most are in US 10.5, where the best-known shoes need three trades for a trade-based estimate. */
export const PAST_TRADES: PastTrade[] = [
  [142, 'marcus_og', 'lostAndFound', 'tomlaces', 'darkMocha', 10],
  [135, 'kicksbyjo', 'panda', 'ana_heat', 'dunkUnc', 90],
  [128, 'retro_ray', 'militaryBlue', 'vault_vic', 'zebra', 5],
  [121, 'lacedbyleo', 'bredReimagined', 'marcus_og', 'darkMocha', 0],
  [113, 'ana_heat', 'airMax1', 'priya_pairs', 'newBalance990', 55],
  [106, 'kicksbyjo', 'militaryBlue', 'tomlaces', 'thunder', 55],
  [98, 'vault_vic', 'militaryBlue', 'lacedbyleo', 'darkMocha', 0],
  [91, 'heatcheck_hal', 'samba', 'dee_dunks', 'panda', 5],
  [84, 'kicksbyjo', 'airMax1', 'ana_heat', 'pattaMonarch', 0],
  [77, 'tomlaces', 'lostAndFound', 'vault_vic', 'darkMocha', 40],
  [70, 'ana_heat', 'newBalance990', 'lacedbyleo', 'bredReimagined', 15],
  [63, 'kicksbyjo', 'newBalance550', 'priya_pairs', 'rainCloud', 0],
  [56, 'retro_ray', 'zebra', 'tomlaces', 'darkMocha', 5],
  [50, 'dee_dunks', 'militaryBlue', 'marcus_og', 'lostAndFound', 0],
  [44, 'kicksbyjo', 'samba', 'heatcheck_hal', 'spezial', 45],
  [39, 'ana_heat', 'bredReimagined', 'retro_ray', 'darkMocha', 25],
  [36, 'solemara', 'samba', 'noah_nb', 'newBalance550', 45],
  [34, 'tomlaces', 'zebra', 'vault_vic', 'lostAndFound', 0],
  [32, 'gumsole_gus', 'panda', 'omar_on_air', 'dunkUnc', 90],
  [30, 'priya_pairs', 'airMax1', 'heatcheck_hal', 'newBalance990', 65],
  [28, 'marcus_og', 'militaryBlue', 'ana_heat', 'darkMocha', 40],
  [26, 'kicksbyjo', 'panda', 'dee_dunks', 'syracuse', 90],
  [24, 'deadstock_dan', 'militaryBlue', 'ivy_insoles', 'lostAndFound', 0],
  [22, 'heatcheck_hal', 'panda', 'priya_pairs', 'newBalance550', 40],
  [20, 'bigsam_soles', 'bredReimagined', 'crepcheck_cal', 'zebra', 0],
  [18, 'ana_heat', 'militaryBlue', 'tomlaces', 'lostAndFound', 0],
  [17, 'mia_midsole', 'panda', 'zoe_hightops', 'samba', 0],
  [15, 'dee_dunks', 'lostAndFound', 'heatcheck_hal', 'darkMocha', 60],
  [14, 'kenji_kicks', 'kayano', 'toebox_theo', 'whiteCement', 0],
  [12, 'priya_pairs', 'newBalance990', 'tomlaces', 'bredReimagined', 20],
  [11, 'lacedbyleo', 'lostAndFound', 'vault_vic', 'darkMocha', 70],
];
