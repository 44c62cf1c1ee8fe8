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
  [142, 'marcus_og', 'lostAndFound', 'tomlaces', 'darkMocha', 30],
  [135, 'kicksbyjo', 'panda', 'ana_heat', 'dunkUnc', 60],
  [128, 'retro_ray', 'militaryBlue', 'vault_vic', 'zebra', 70],
  [121, 'lacedbyleo', 'bredReimagined', 'marcus_og', 'darkMocha', 70],
  [113, 'ana_heat', 'airMax1', 'priya_pairs', 'newBalance990', 25],
  [106, 'kicksbyjo', 'militaryBlue', 'tomlaces', 'thunder', 30],
  [98, 'vault_vic', 'militaryBlue', 'lacedbyleo', 'darkMocha', 95],
  [91, 'heatcheck_hal', 'samba', 'dee_dunks', 'panda', 0],
  [84, 'kicksbyjo', 'airMax1', 'ana_heat', 'pattaMonarch', 0],
  [77, 'tomlaces', 'lostAndFound', 'vault_vic', 'darkMocha', 75],
  [70, 'ana_heat', 'newBalance990', 'lacedbyleo', 'bredReimagined', 70],
  [63, 'kicksbyjo', 'newBalance550', 'priya_pairs', 'rainCloud', 20],
  [56, 'retro_ray', 'zebra', 'tomlaces', 'darkMocha', 50],
  [50, 'dee_dunks', 'militaryBlue', 'marcus_og', 'lostAndFound', 80],
  [44, 'kicksbyjo', 'samba', 'heatcheck_hal', 'spezial', 10],
  [39, 'ana_heat', 'bredReimagined', 'retro_ray', 'darkMocha', 115],
  [36, 'solemara', 'samba', 'noah_nb', 'newBalance550', 10],
  [34, 'tomlaces', 'zebra', 'vault_vic', 'lostAndFound', 20],
  [32, 'gumsole_gus', 'panda', 'omar_on_air', 'dunkUnc', 60],
  [30, 'priya_pairs', 'airMax1', 'heatcheck_hal', 'newBalance990', 35],
  [28, 'marcus_og', 'militaryBlue', 'ana_heat', 'darkMocha', 160],
  [26, 'kicksbyjo', 'panda', 'dee_dunks', 'syracuse', 55],
  [24, 'deadstock_dan', 'militaryBlue', 'ivy_insoles', 'lostAndFound', 60],
  [22, 'heatcheck_hal', 'panda', 'priya_pairs', 'newBalance550', 10],
  [20, 'bigsam_soles', 'bredReimagined', 'crepcheck_cal', 'zebra', 35],
  [18, 'ana_heat', 'militaryBlue', 'tomlaces', 'lostAndFound', 90],
  [17, 'mia_midsole', 'panda', 'zoe_hightops', 'samba', 0],
  [15, 'dee_dunks', 'lostAndFound', 'heatcheck_hal', 'darkMocha', 100],
  [14, 'kenji_kicks', 'kayano', 'toebox_theo', 'whiteCement', 15],
  [12, 'priya_pairs', 'newBalance990', 'tomlaces', 'bredReimagined', 75],
  [11, 'lacedbyleo', 'lostAndFound', 'vault_vic', 'darkMocha', 115],
];
