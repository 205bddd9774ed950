import { type ReactElement, useState } from 'react';
import { inset } from './inset';
import { SearchField } from './kit';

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
