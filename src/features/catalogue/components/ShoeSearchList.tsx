import { useState, type ReactElement } from 'react';
import { Toolbar } from '../../../ui/components/Screen';
import { SearchField } from '../../../ui/components/SearchField';
import { ShoeResults, type ShoeResultsProps } from './ShoeResults';

export const SHOE_SEARCH_FIELD = { label: 'Search shoes', placeholder: 'Name, nickname or SKU' };

/** A search field over its results. It fills the rest of the screen. */
export function ShoeSearchList(props: Omit<ShoeResultsProps, 'searchText'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <Toolbar>
        <SearchField {...SHOE_SEARCH_FIELD} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <ShoeResults searchText={searchText} {...props} />
    </>
  );
}
