import { type ReactElement, useState } from 'react';
import { SearchField } from '../kit';
import { inset } from './inset';

type Props = { label: string; children: (search: string) => ReactElement };

/** A list under its search field. */
export function Searched({ label, children }: Props): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField
        label={label}
        value={search}
        onChangeText={setSearch}
        style={inset}
      />
      {children(search)}
    </>
  );
}
