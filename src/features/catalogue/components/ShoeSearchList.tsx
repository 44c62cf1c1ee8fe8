import { useState, type ReactElement } from 'react';
import { SHOE_LIMITS } from '../../../core/api/generated/constants';
import { Toolbar } from '../../../ui/components/Screen';
import { SearchField } from '../../../ui/components/SearchField';
import { ShoeResults, type ShoeResultsProps } from './ShoeResults';

export const SHOE_SEARCH_FIELD = {
  label: 'Search shoes',
  placeholder: 'Name, nickname or SKU',
  maxLength: SHOE_LIMITS.maxQueryLength,
};

interface ShoeSearchListProps extends Omit<ShoeResultsProps, 'searchText'> {
  initialSearchText?: string;
}

/** A search field over its results. It fills the rest of the screen. */
export function ShoeSearchList({
  initialSearchText = '',
  ...props
}: ShoeSearchListProps): ReactElement {
  const [searchText, setSearchText] = useState(
    initialSearchText.slice(0, SHOE_LIMITS.maxQueryLength),
  );
  return (
    <>
      <Toolbar>
        <SearchField {...SHOE_SEARCH_FIELD} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <ShoeResults searchText={searchText} {...props} />
    </>
  );
}
